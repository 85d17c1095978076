import {
  facts,
  feedName,
  findingHeadline,
  subjectName,
  type Words,
} from "i18n";
import {
  circuitOf,
  groupBy,
  hasCircuit,
  networkOf,
  problemsIn,
  type CableSubject,
  type Day,
  type Evaluation,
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
  key: string;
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
  /** Nothing is wrong, and no missing length can change the size. */
  isOk: boolean;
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

const keyOf = ({ kind, id }: { kind: string; id?: string }): string =>
  `${kind} ${id}`;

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

function rowMaker(source: Source): {
  tree(
    nodes: readonly NetworkNode[],
    shows: (node: NetworkNode) => boolean,
  ): RunRowData[];
  appliances(): RunRowData[];
} {
  const { words, plan, evaluation, day } = source;
  const { t } = words;
  const uses = new Map(day.energy.uses.map((use) => [use.id, use]));
  const problems = groupBy(problemsIn(evaluation.findings), ({ subject }) =>
    keyOf(subject),
  );

  function statusOf(
    subject: CableSubject,
  ): Pick<RunRowData, "key" | "subject" | "problem"> {
    const key = keyOf(subject);
    const worst = problems.get(key)?.[0];
    const problem = worst && {
      severity: worst.severity,
      headline: findingHeadline(words, worst),
    };
    return { key, subject, problem: problem ?? null };
  }

  function branch(
    node: NetworkNode,
    shows: (node: NetworkNode) => boolean,
    lines: boolean[],
  ): RunRowData[] {
    const { subject } = node;
    const circuit = circuitOf(evaluation, subject);
    const children = node.children.filter(shows);
    const status = statusOf(subject);
    const isDeep = node.kind === "block" && lines.length > CLEAR_DEPTH;
    const row = {
      ...status,
      ...namesOf(source, node),
      number: node.number,
      detail: detailText(words, plan, node, circuit, day.index),
      remark: facts(
        isDeep && t("row.on", { name: feedName(words, plan, node.feed) }),
        remarkText(words, plan, node, circuit, uses.get(subject.id ?? "")),
      ),
      sizes: circuit && sizesOf(words, circuit),
      replacement: circuit && replacementOf(words, circuit),
      isOk: !status.problem && circuit?.isLeast === false,
      lines,
      hasChildren: children.length > 0,
    };
    return [
      row,
      ...children.flatMap((child) =>
        branch(child, shows, [...lines, child !== children.at(-1)]),
      ),
    ];
  }

  return {
    tree: (nodes, shows) => nodes.flatMap((node) => branch(node, shows, [])),
    appliances: () =>
      plan.loads
        .filter((load) => !hasCircuit(load))
        .map(({ id, name, powerW }) => {
          const status = statusOf({ kind: "load", id });
          const amount = words.amount(uses.get(id)?.dailyWh ?? null, "Wh", 0);
          return {
            ...status,
            name,
            title: name,
            number: null,
            detail: facts(
              words.amount(powerW, "W"),
              t("units.perDay", { amount }),
            ),
            remark: "",
            sizes: null,
            replacement: null,
            isOk: !status.problem,
            lines: [],
            hasChildren: false,
          };
        }),
  };
}

const isCharger = ({ kind }: NetworkNode): boolean => kind === "charger";
const isOnLoadSide = (node: NetworkNode): boolean => !isCharger(node);

/** The main cable with all behind it, what hangs on the battery, and the mains appliances. */
export function loadGroupsOf(source: Source): RowGroup[] {
  const { tree, appliances } = rowMaker(source);
  const roots = networkOf(source.plan).roots.filter(isOnLoadSide);
  const main = roots.filter(
    ({ kind, children }) => kind === "main" && children.length > 0,
  );
  const direct = roots.filter(({ kind }) => kind !== "main");
  const groups: RowGroup[] = [
    { heading: null, rows: tree(main, isOnLoadSide) },
    { heading: "battery", rows: tree(direct, isOnLoadSide) },
    { heading: "mains", rows: appliances() },
  ];
  return groups.filter(({ rows }) => rows.length > 0);
}

/** Each charger's lead, with its supply or its panels. */
export function chargerGroupsOf(source: Source): RowGroup[] {
  const chargers = networkOf(source.plan).nodes.filter(isCharger);
  return [{ heading: null, rows: rowMaker(source).tree(chargers, () => true) }];
}
