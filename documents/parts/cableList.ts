import {
  DASH,
  decidedByText,
  facts,
  feedName,
  findingTitle,
  surroundingsText,
  fuseRatingText,
  wireText,
} from "i18n";
import {
  problemsIn,
  type CircuitResult,
  type ListedCable,
  type NetworkNode,
} from "sizing";
import { busBlockOf } from "../busBlock";
import { heightOf } from "../columns";
import { alertsOf } from "../findings";
import {
  fusesText,
  nameOf,
  otherVoltageText,
  stringFusesText,
  wireKindText,
} from "../phrases";
import type { Strip } from "../shapes";
import { materialsFor, type Source } from "../source";
import { drawTable, type Row } from "../table";
import { withFootnote } from "../typeset";
import { replacesText, withRemark } from "./purposes";

const MOST_KEPT_HEIGHT = 700;

/** The first is the end with the fuse. */
function endsOf(source: Source, node: NetworkNode): [from: string, to: string] {
  const { words, plan } = source;
  const { t } = words;
  const voltage = otherVoltageText(source, node);
  if (node.parent && (node.kind === "supply" || node.kind === "array"))
    return [
      node.kind === "supply"
        ? facts(t("documents.starterBattery"), voltage)
        : t("documents.panels"),
      nameOf(source, node.parent),
    ];
  const block = node.parent?.kind === "main" ? busBlockOf(source) : null;
  return [
    block?.buysFeed && block.cables.some((cable) => cable.node === node)
      ? t("documents.busBlock")
      : feedName(words, plan, node.feed),
    facts(node.kind === "main" ? t("feed.bus") : nameOf(source, node), voltage),
  ];
}

function fuseOf({ words }: Source, circuit: CircuitResult): string {
  const { t } = words;
  const { basis } = circuit.run;
  if (circuit.fuse)
    return facts(fuseRatingText(words, circuit), fusesText(words, circuit));
  if (basis.kind === "array" && basis.figures.needsStringFuses)
    return facts(stringFusesText(words, basis), t("documents.gpv"));
  return circuit.chosenSize ? t("documents.noFuse") : DASH;
}

function rowOf(source: Source, cable: ListedCable): Row {
  const { words, plan } = source;
  const { t } = words;
  const { node, circuit, present, hasWire, hasFuse } = cable;
  const [from, to] = endsOf(source, node);
  const remarked = (
    text: string,
    stays: boolean,
    part: "wire" | "fuse",
  ): string =>
    withRemark(
      text,
      stays ? t("documents.stays") : replacesText(words, cable, part),
    );
  const size = circuit.chosenSize
    ? facts(wireText(words, circuit), wireKindText(source, circuit))
    : t("documents.notSized");
  const { lengthOneWayM } = circuit.run;
  const problems = facts(
    ...problemsIn(present.findings)
      .filter(
        ({ code }) => !circuit.findings.some((left) => left.code === code),
      )
      .map((found) => findingTitle(words, found)),
  );
  return {
    cells: [
      [["strong", String(node.number)]],
      [["plain", from]],
      [["strong", to]],
      [
        ["plain", remarked(size, hasWire, "wire")],
        ["detail", surroundingsText(words, circuit.run)],
      ],
      [
        lengthOneWayM === null
          ? ["alert", t("documents.lengthMissing")]
          : ["plain", words.length(lengthOneWayM, plan.system.lengthUnit)],
      ],
      [["plain", remarked(fuseOf(source, circuit), hasFuse, "fuse")]],
    ],
    below: [
      [
        "note",
        circuit.chosenSize && circuit.isLeast && decidedByText(words, circuit),
      ],
      ...alertsOf(words, circuit.findings),
      ["detail", problems && t("documents.mends", { problems })],
    ],
    hasTick: !hasWire || (circuit.fuse !== null && !hasFuse),
  };
}

/** One row a cable, by its number, as it is to be built. */
export function drawCableList(source: Source, width: number): Strip[] {
  const { t } = source.words;
  const rows = [...materialsFor(source).cables]
    .sort((a, b) => (a.node.number ?? 0) - (b.node.number ?? 0))
    .map((cable) => rowOf(source, cable));
  if (rows.length === 0) return [];
  const table = drawTable(
    t("documents.cableList"),
    [
      { title: t("documents.column.number"), kind: "figure" },
      { title: t("documents.column.from"), folds: true },
      { title: t("documents.column.to"), kind: "main" },
      { title: t("documents.column.size"), folds: true },
      { title: t("documents.column.length"), folds: true },
      { title: t("circuit.fuse"), folds: true },
      { title: t("documents.column.done"), kind: "tick" },
    ],
    rows,
    width,
  );
  // It is taken to the job by itself, so a short one stays on one page.
  const isShort = heightOf(table) <= MOST_KEPT_HEIGHT;
  const kept = table.map((each) =>
    isShort ? { ...each, keepWithNext: true } : each,
  );
  return withFootnote(kept, [["detail", t("documents.cablesKey")]], width);
}
