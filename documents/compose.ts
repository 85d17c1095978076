import {
  assumptionTexts,
  batteryFuseTexts,
  facts,
  findingHeadline,
  findingText,
  subjectName,
  systemText,
  type Words,
} from "i18n";
import { problemsIn, type Evaluation, type Plan } from "sizing";

import { diagramOf } from "./diagram";
import { drawDiagram } from "./drawDiagram";
import { drawPartsList } from "./drawPartsList";
import { partsListOf } from "./partsList";
import { block, type Block } from "./shapes";
import { typeset, type Paragraph } from "./typeset";

export interface DocumentRequest {
  kind: "diagram" | "parts";
  plan: Plan;
  evaluation: Evaluation;
  words: Words;
  date: Date;
}

export interface Composition {
  blocks: Block[];
  /** A table's head, and the rows above which a new page repeats it. */
  table: { head: Block; rows: readonly Block[] } | null;
}

function textBlock(
  paragraphs: Paragraph[],
  width: number,
  above: number,
  below = 0,
): Block {
  const { shapes, bottom } = typeset(paragraphs, 0, above, width);
  return block(bottom + below, shapes);
}

export function titleOf({ kind, plan, words }: DocumentRequest): string {
  return facts(plan.system.name, words.t(`documents.${kind}`));
}

function heading(
  { kind, plan: { system }, words, date }: DocumentRequest,
  width: number,
): Block {
  const day = date.toLocaleDateString(words.language, {
    year: "numeric",
    month: "long",
    day: "numeric",
  });
  return textBlock(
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
): Block {
  const { t } = words;
  const texts = [
    t(`documents.${kind}Key`),
    ...assumptionTexts(words, system.wireStandard, system.insulation),
    t(`documents.${kind}Routing`),
    ...batteryFuseTexts(words, system, true),
  ];
  return textBlock(
    [
      ["strong", t("working.assumptions")],
      ...texts.map((text): Paragraph => ["detail", text]),
      ["strong", t("app.disclaimer")],
    ],
    width,
    18,
  );
}

/** Nobody should buy from a list without knowing what is wrong with the plan. */
function problems(
  { plan, evaluation, words }: DocumentRequest,
  width: number,
): Block[] {
  const missing =
    plan.loads.length === 0
      ? [textBlock([["plain", words.t("documents.noLoads")]], width, 10)]
      : [];
  const found = problemsIn(evaluation.findings).map((finding) =>
    textBlock(
      [
        [
          "alert",
          facts(
            findingHeadline(words, finding),
            subjectName(words, plan, finding.subject),
          ),
        ],
        ["detail", findingText(words, finding)],
      ],
      width,
      10,
    ),
  );
  return [...missing, ...found];
}

/** Lays a document out for one width. */
export function compose(request: DocumentRequest, width: number): Composition {
  const { kind, plan, evaluation, words } = request;
  const table =
    kind === "parts"
      ? drawPartsList(words, partsListOf(words, plan, evaluation), width)
      : null;
  const body = table
    ? [table.head, ...table.rows, ...problems(request, width)]
    : drawDiagram(words, diagramOf(words, plan, evaluation), width);
  return {
    blocks: [heading(request, width), ...body, assumptions(request, width)],
    table,
  };
}
