import {
  facts,
  feedName,
  findingHeadline,
  subjectName,
  type Words,
} from "i18n";
import {
  circuitOf,
  findingsAbout,
  hasCircuit,
  networkOf,
  problemsIn,
  type CableSubject,
  type Day,
  type Evaluation,
  type Load,
  type NetworkNode,
  type Plan,
  type Severity,
} from "sizing";
import {
  detailText,
  remarkText,
  replacementOf,
  sizesOf,
  type Sizes,
} from "./rowTexts";

/** Indents shrink past this depth, so a block there names its feed. */
export const CLEAR_DEPTH = 4;

/** All that a row shows, as plain data. */
export interface RunRowData {
  subject: CableSubject;
  number: number | null;
  name: string;
  /** The name in the list, where the row above says the rest. */
  title: string;
  detail: string;
  remark: string;
  sizes: Sizes | null;
  replacement: Sizes | null;
  problem: { severity: Severity; headline: string } | null;
  /** False while a size or a length is missing, so that the row cannot read OK. */
  isChecked: boolean;
  isOff: boolean;
  /** For each level above it, whether that line of the tree goes on below. */
  lines: boolean[];
  hasChildren: boolean;
}

export interface RowGroup {
  heading: "battery" | "mains" | null;
  rows: RunRowData[];
}

interface Source {
  words: Words;
  plan: Plan;
  evaluation: Evaluation;
  day: Day;
}

const isCharger = ({ kind }: NetworkNode): boolean => kind === "charger";

function problemOf(
  { words, evaluation }: Source,
  subject: CableSubject,
): RunRowData["problem"] {
  const [worst] = problemsIn(findingsAbout(evaluation.findings, subject));
  if (!worst) return null;
  return { severity: worst.severity, headline: findingHeadline(words, worst) };
}

function namesOf(
  { words, plan }: Source,
  { kind, subject }: NetworkNode,
): Pick<RunRowData, "name" | "title"> {
  const { t } = words;
  const name =
    kind === "main"
      ? t("mainCable.title")
      : (subjectName(words, plan, subject) ?? "");
  if (kind === "supply") return { name, title: t("chargers.fromStarter") };
  return { name, title: kind === "array" ? t("row.panels") : name };
}

/** A node and all behind it, but for the chargers, which have their own tab. */
function branchRows(
  source: Source,
  node: NetworkNode,
  lines: boolean[] = [],
): RunRowData[] {
  const { words, plan, evaluation, day } = source;
  const { subject } = node;
  const circuit = circuitOf(evaluation, subject);
  const children = node.children.filter((child) => !isCharger(child));
  const isDeep = node.kind === "block" && lines.length > CLEAR_DEPTH;
  const row = {
    subject,
    number: node.number,
    ...namesOf(source, node),
    detail: detailText(words, plan, node, circuit, day.index),
    remark: facts(
      isDeep && words.t("row.on", { name: feedName(words, plan, node.feed) }),
      remarkText(words, plan, node, circuit, day),
    ),
    sizes: circuit && sizesOf(words, circuit),
    replacement: circuit && replacementOf(words, circuit),
    problem: problemOf(source, subject),
    isChecked: circuit
      ? circuit.dropPct !== null && !circuit.isLeast
      : isCharger(node),
    isOff: node.kind === "charger" && !node.cable.enabled,
    lines,
    hasChildren: children.length > 0,
  };
  return [
    row,
    ...children.flatMap((child) =>
      branchRows(source, child, [...lines, child !== children.at(-1)]),
    ),
  ];
}

function applianceRow(source: Source, { id, name, powerW }: Load): RunRowData {
  const { t, amount } = source.words;
  const subject = { kind: "load", id } as const;
  const use = source.day.energy.uses.find((each) => each.id === id);
  return {
    subject,
    number: null,
    name,
    title: name,
    detail: facts(
      amount(powerW, "W"),
      t("units.perDay", { amount: amount(use?.dailyWh ?? null, "Wh", 0) }),
    ),
    remark: "",
    sizes: null,
    replacement: null,
    problem: problemOf(source, subject),
    isChecked: true,
    isOff: false,
    lines: [],
    hasChildren: false,
  };
}

/** What has its own fuse at the battery comes last, under a heading. */
function groupsOf(source: Source, nodes: readonly NetworkNode[]): RowGroup[] {
  const isDirect = ({ kind, parent }: NetworkNode): boolean =>
    !parent && kind !== "main";
  return ([null, "battery"] as const).map((heading) => ({
    heading,
    rows: nodes
      .filter((node) => isDirect(node) === (heading === "battery"))
      .flatMap((node) => branchRows(source, node)),
  }));
}

export function loadGroupsOf(source: Source): RowGroup[] {
  const { plan } = source;
  const roots = networkOf(plan).roots.filter((node) =>
    node.kind === "main" ? node.children.length > 0 : !isCharger(node),
  );
  const appliances = plan.loads.filter((load) => !hasCircuit(load));
  return [
    ...groupsOf(source, roots),
    {
      heading: "mains",
      rows: appliances.map((load) => applianceRow(source, load)),
    },
  ];
}

export function chargerGroupsOf(source: Source): RowGroup[] {
  return groupsOf(source, networkOf(source.plan).nodes.filter(isCharger));
}
