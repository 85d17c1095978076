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
  problemsIn,
  type CableSubject,
  type Day,
  type Evaluation,
  type Load,
  type NetworkNode,
  type Plan,
  type Severity,
} from "sizing";
import { CLEAR_DEPTH, type Place } from "./places";
import {
  detailText,
  remarkText,
  replacementText,
  sizesOf,
  type Sizes,
} from "./rowTexts";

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
  replacement: string;
  problem: { severity: Severity; headline: string } | null;
  /** False while a size or a length is missing, so that the row cannot read OK. */
  isChecked: boolean;
  isOff: boolean;
}

export interface RowSource {
  words: Words;
  plan: Plan;
  evaluation: Evaluation;
  day: Day;
}

function problemOf(
  { words, evaluation }: RowSource,
  subject: CableSubject,
): RunRowData["problem"] {
  const [worst] = problemsIn(findingsAbout(evaluation.findings, subject));
  if (!worst) return null;
  return { severity: worst.severity, headline: findingHeadline(words, worst) };
}

function namesOf(
  { words, plan }: RowSource,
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

function runRow(
  source: RowSource,
  node: NetworkNode,
  depth: number,
): RunRowData {
  const { words, plan, evaluation, day } = source;
  const { subject } = node;
  const circuit = circuitOf(evaluation, subject);
  const isDeep = node.kind === "block" && depth > CLEAR_DEPTH;
  return {
    subject,
    number: node.number,
    ...namesOf(source, node),
    detail: detailText(words, plan, node, circuit, day.index),
    remark: facts(
      isDeep && words.t("row.on", { name: feedName(words, plan, node.feed) }),
      remarkText(words, plan, node, circuit, day),
    ),
    sizes: circuit && sizesOf(words, circuit),
    replacement: circuit ? replacementText(words, circuit) : "",
    problem: problemOf(source, subject),
    isChecked: circuit
      ? circuit.dropPct !== null && !circuit.isLeast
      : node.kind === "charger",
    isOff: node.kind === "charger" && !node.cable.enabled,
  };
}

function applianceRow(
  source: RowSource,
  { id, name, powerW }: Load,
): RunRowData {
  const { t, amount, wattHours } = source.words;
  const subject = { kind: "load", id } as const;
  const use = source.day.energy.uses.find((each) => each.id === id);
  return {
    subject,
    number: null,
    name,
    title: name,
    detail: facts(
      amount(powerW, "W"),
      t("units.perDay", { amount: wattHours(use?.dailyWh ?? null) }),
    ),
    remark: "",
    sizes: null,
    replacement: "",
    problem: problemOf(source, subject),
    isChecked: true,
    isOff: false,
  };
}

export function rowOf(source: RowSource, { item, lines }: Place): RunRowData {
  return "subject" in item
    ? runRow(source, item, lines.length)
    : applianceRow(source, item);
}
