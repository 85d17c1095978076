import {
  assumptionTexts,
  batteryFuseTexts,
  facts,
  findingHeadline,
  findingText,
  subjectName,
  systemText,
} from "i18n";
import { problemsIn, type Finding } from "sizing";
import { diagramOf } from "./diagram/diagram";
import { drawDiagram } from "./diagram/drawDiagram";
import { drawPartsList } from "./parts/drawPartsList";
import { partsListOf } from "./parts/partsList";
import type { Source } from "./source";
import type { Strip } from "./shapes";
import { textStrip, type Paragraph } from "./typeset";

export interface DocumentRequest extends Source {
  /** The report is the one file for a client: the planning, then both of the others. */
  kind: "diagram" | "parts" | "report";
  date: Date;
  /** The device's, which sets the paper and the order of a date. */
  region: string | null;
}

export function titleOf({ kind, plan, words }: DocumentRequest): string {
  return facts(plan.system.name, words.t(`documents.${kind}`));
}

function heading(
  { kind, plan: { system }, words, date, region }: DocumentRequest,
  width: number,
): Strip {
  const day = date.toLocaleDateString(
    region ? `${words.language}-${region}` : words.language,
    {
      year: "numeric",
      month: "long",
      day: "numeric",
    },
  );
  return textStrip(
    [
      ["title", system.name],
      [
        "plain",
        facts(words.t(`documents.${kind}`), systemText(words, system), day),
      ],
    ],
    width,
    2,
    12,
  );
}

function assumptions(
  { kind, plan: { system }, words }: DocumentRequest,
  width: number,
): Strip {
  const { t } = words;
  const texts = [
    t(kind === "diagram" ? "documents.diagramKey" : "documents.partsKey"),
    kind === "parts" ? t("documents.breakerKey") : "",
    t("documents.notIncluded"),
    ...assumptionTexts(words, system.wireStandard, system.insulation),
    t(
      kind === "diagram"
        ? "documents.diagramRouting"
        : "documents.partsRouting",
    ),
    ...batteryFuseTexts(words, system, true),
  ];
  return textStrip(
    [
      ["strong", t("working.assumptions")],
      ...texts.map((text): Paragraph => ["detail", text]),
    ],
    width,
    18,
  );
}

function problemText({ plan, words }: Source, found: Finding): Paragraph[] {
  const about =
    found.subject.kind !== "system" && subjectName(words, plan, found.subject);
  return [
    ["alert", facts(findingHeadline(words, found), about)],
    ["detail", findingText(words, found)],
  ];
}

/** Without the disclaimer, which a printed page has in its foot. */
export function composeBody(request: DocumentRequest, width: number): Strip[] {
  const { kind, plan, evaluation, words } = request;
  const problems = problemsIn(evaluation.findings);
  const isAboutAll = ({ subject }: Finding): boolean =>
    subject.kind === "system";
  // The diagram marks each problem where it is. Nobody should buy from a list without knowing them either.
  const body =
    kind === "diagram"
      ? drawDiagram(words, diagramOf(request), width)
      : [
          ...drawPartsList(words, partsListOf(request), width),
          ...problems
            .filter((found) => !isAboutAll(found))
            .map((found) => textStrip(problemText(request, found), width, 10)),
        ];
  return [
    heading(request, width),
    ...problems
      .filter(isAboutAll)
      .map((found) => textStrip(problemText(request, found), width, 0, 12)),
    ...body,
    ...(plan.loads.length === 0
      ? [textStrip([["plain", words.t("documents.noLoads")]], width, 10)]
      : []),
    { ...assumptions(request, width), keepWithNext: true },
  ];
}

/** Lays a document out for one width. */
export function compose(request: DocumentRequest, width: number): Strip[] {
  return [
    ...composeBody(request, width),
    textStrip([["strong", request.words.t("app.disclaimer")]], width, 4),
  ];
}
