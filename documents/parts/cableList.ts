import {
  DASH,
  facts,
  feedName,
  findingTitle,
  fuseRatingText,
  wireText,
} from "i18n";
import { problemsIn, type ListedCable, type NetworkNode } from "sizing";
import { heightOf } from "../columns";
import { fusesText, nameOf, wireKindText } from "../phrases";
import type { Strip } from "../shapes";
import { materialsFor, type Source } from "../source";
import { drawTable, type Row } from "../table";
import { withFootnote } from "../typeset";
import { replacesText, withRemark } from "./purposes";

const MOST_KEPT_HEIGHT = 560;

/** The first is the end with the fuse. */
function endsOf(source: Source, node: NetworkNode): [from: string, to: string] {
  const { words, plan } = source;
  const { t } = words;
  if (node.parent && (node.kind === "supply" || node.kind === "array"))
    return [
      t(
        node.kind === "supply"
          ? "documents.starterBattery"
          : "documents.panels",
      ),
      nameOf(source, node.parent),
    ];
  return [
    feedName(words, plan, node.feed),
    node.kind === "main" ? t("feed.bus") : nameOf(source, node),
  ];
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
  const fuse = circuit.fuse
    ? facts(fuseRatingText(words, circuit), fusesText(words, circuit))
    : circuit.chosenSize
      ? t("documents.noFuse")
      : DASH;
  const mended = problemsIn(present.findings)
    .filter(({ code }) => !circuit.findings.some((left) => left.code === code))
    .map((found) => findingTitle(words, found));
  return {
    cells: [
      [["strong", String(node.number)]],
      [["plain", from]],
      [["strong", to]],
      [["plain", remarked(size, hasWire, "wire")]],
      [
        [
          "plain",
          words.length(circuit.run.lengthOneWayM, plan.system.lengthUnit),
        ],
      ],
      [["plain", remarked(fuse, hasFuse, "fuse")]],
    ],
    below:
      mended.length > 0
        ? [["detail", t("documents.mends", { problems: facts(...mended) })]]
        : [],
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
