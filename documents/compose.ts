import {
  assumptionTexts,
  batteryFuseTexts,
  chargerName,
  facts,
  sentences,
  systemText,
} from "i18n";
import { findingsAbout, isInstalled, type Finding } from "sizing";
import { diagramOf } from "./diagram/diagram";
import { drawDiagram } from "./diagram/drawDiagram";
import { drawFindings } from "./findings";
import { drawCableList } from "./parts/cableList";
import { drawPartsList } from "./parts/drawPartsList";
import { drawPlanning } from "./report/planning";
import { keptWithNext, type Strip } from "./shapes";
import { materialsFor, type Source } from "./source";
import { textStrip, withFootnote, type Paragraph } from "./typeset";

/** The report is the one file for a client: the planning, then both of the others. */
type Kind = "diagram" | "parts" | "report";

export interface DocumentRequest extends Source {
  kind: Kind;
  date: Date;
  /** The device's, which sets the paper and the order of a date. */
  region: string | null;
}

export function titleOf({ kind, plan, words }: DocumentRequest): string {
  return facts(plan.system.name, words.t(`documents.${kind}`));
}

const isAboutAll = ({ subject }: Finding): boolean => subject.kind === "system";

function heading(
  request: DocumentRequest,
  section: Kind,
  width: number,
): Strip[] {
  const { kind, plan, evaluation, words, date, region } = request;
  const { system } = plan;
  const title = words.t(`documents.${section}`);
  if (section !== kind)
    return keptWithNext([textStrip([["title", title]], width, 14, 6)]);
  const day = date.toLocaleDateString(
    region ? `${words.language}-${region}` : words.language,
    { year: "numeric", month: "long", day: "numeric" },
  );
  return [
    textStrip(
      [
        ["title", system.name],
        ["plain", facts(title, systemText(words, system), day)],
      ],
      width,
      2,
      6,
    ),
    ...drawFindings(request, evaluation.findings.filter(isAboutAll), width),
    // A strip for each line, so that a note of many lines can go on to the next page.
    ...system.note
      .split(/[\r\n]/)
      .filter((line) => line.trim())
      .map((line) => textStrip([["plain", line]], width, 0)),
  ];
}

function assumptions({ plan, words }: Source): Paragraph[] {
  const { system } = plan;
  const { t } = words;
  const texts = [
    t("documents.leftOut"),
    ...plan.chargers
      .filter(({ type, array }) => type === "solar" && !array)
      .map(({ id }) =>
        t("documents.panelsLeftOut", { name: chargerName(words, plan, id) }),
      ),
    ...assumptionTexts(words, system.wireStandard, system.insulation),
    ...batteryFuseTexts(words, system, true),
  ];
  return [
    ["strong", t("working.assumptions")],
    ...texts.map((text): Paragraph => ["detail", text]),
  ];
}

function drawSection(
  request: DocumentRequest,
  section: Kind,
  width: number,
): Strip[] {
  const { kind, plan, evaluation, words } = request;
  const { t } = words;
  const isOnFirstPage = ({ code, subject }: Finding): boolean =>
    section !== kind &&
    findingsAbout(evaluation.findings, subject).some(
      (said) => said.code === code,
    );
  const listed = (findings: readonly Finding[]): Strip[] =>
    drawFindings(
      request,
      findings.filter((found) => !isAboutAll(found) && !isOnFirstPage(found)),
      width,
    );
  const noLoads =
    plan.loads.length === 0
      ? [textStrip([["plain", t("documents.noLoads")]], width, 10)]
      : [];
  switch (section) {
    case "report":
      return drawPlanning(request, listed(evaluation.findings), width);
    case "diagram": {
      // It marks each problem where it is.
      const notes = listed(
        evaluation.findings.filter(({ severity }) => severity === "note"),
      );
      const key = sentences(
        t("documents.diagramKey"),
        t("documents.diagramRouting"),
        evaluation.runs.some(({ node }) => isInstalled(node.cable)) &&
          t("documents.drawnAsNeeded"),
      );
      const drawn = drawDiagram(words, diagramOf(request), width);
      return withFootnote(
        [...drawn, ...noLoads, ...notes],
        [["detail", key]],
        width,
      );
    }
    case "parts":
      return [
        ...drawPartsList(request, width),
        ...noLoads,
        ...listed(materialsFor(request).findings),
        ...drawCableList(request, width),
      ];
  }
}

/** Without the disclaimer, which a printed page has in its foot. */
export function composeSections(
  request: DocumentRequest,
  width: number,
): Strip[][] {
  const sections: Kind[] =
    request.kind === "report" ? ["report", "diagram", "parts"] : [request.kind];
  return sections.map((section, index) => {
    const strips = [
      ...heading(request, section, width),
      ...drawSection(request, section, width),
    ];
    return index === sections.length - 1
      ? withFootnote(strips, assumptions(request), width)
      : strips;
  });
}

/** Lays a document out for one width. */
export function compose(request: DocumentRequest, width: number): Strip[] {
  return [
    ...keptWithNext(composeSections(request, width).flat()),
    textStrip([["strong", request.words.t("app.disclaimer")]], width, 4),
  ];
}
