import { facts, sentences, subjectName } from "i18n";
import {
  distributionOf,
  type Branch,
  type Distribution,
  type Rating,
} from "sizing";
import { leastCurrentText } from "../phrases";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";
import { bankBoxes, stringFuseText } from "./bank";
import { appliancesOf, chargerText, emptyBlocksOf, loadText } from "./devices";
import { alertsAbout, labelsOf, type RunLabels } from "./labels";

/** A box at the end of a run: a load or a charger. */
export interface DeviceNode {
  kind: "device";
  run: RunLabels;
  isolator: string | null;
  box: Paragraph[];
  /** What hangs from the box, in order: a starter battery, or chargers that share an inverter's cable. */
  behind: Attachment[];
}

export interface Attachment {
  /** Null for a charger that has no cable of its own. */
  run: RunLabels | null;
  box: Paragraph[];
}

/** The bus or a fuse block, with the cable that feeds it. */
export interface BusNode {
  kind: "bus";
  name: string;
  rating: string;
  run: RunLabels;
  fuseTitle: string;
  cableTitle: string;
  switchTitle: string | null;
  alerts: Paragraph[];
  branches: DiagramNode[];
}

export type DiagramNode = DeviceNode | BusNode;

/** What the diagram says, before any of it has a place. */
export interface Diagram {
  bank: Paragraph[][];
  stringFuses: Paragraph[] | null;
  branches: DiagramNode[];
  /** Mains appliances and blocks with nothing on them, which have no wire here. */
  unwired: Paragraph[][];
}

function treeOf(source: Source, distribution: Distribution): DiagramNode[] {
  const { words, plan, evaluation } = source;
  const { t } = words;
  const rated = (title: string, rating: Rating | null | undefined): string =>
    sentences(title, rating && leastCurrentText(words, rating));
  const under = (id: string | undefined): Branch[] =>
    evaluation.runs.filter(({ parent }) => parent === id);
  let loadsSoFar = 0;

  function boxOf({ subject, circuit }: Branch): Paragraph[] {
    const isIt = ({ id }: { id: string }): boolean => id === subject.id;
    const load = subject.kind === "load" && plan.loads.find(isIt);
    if (load) return loadText(source, load, ++loadsSoFar);
    const charger = subject.kind === "charger" && plan.chargers.find(isIt);
    if (charger) return chargerText(source, charger);
    const voltage = words.volts(circuit?.run.voltage ?? null);
    return [
      ["strong", facts(t("documents.starterBattery"), voltage)],
      ...alertsAbout(source, subject),
    ];
  }

  const nodesOn = (feed: string): DiagramNode[] =>
    under(feed).flatMap((branch) =>
      branch.circuit ? nodeOf(branch, labelsOf(source, branch.circuit)) : [],
    );

  function attachmentsOf({ subject }: Branch): Attachment[] {
    if (subject.kind === "supply") return [];
    return under(subject.id).flatMap((branch) => [
      {
        run: branch.circuit && labelsOf(source, branch.circuit),
        box: boxOf(branch),
      },
      ...attachmentsOf(branch),
    ]);
  }

  function nodeOf(branch: Branch, run: RunLabels): DiagramNode {
    const { subject } = branch;
    if (subject.kind === "main")
      return {
        kind: "bus",
        name: t("documents.bus"),
        rating: rated("", distribution.positiveBar),
        run,
        fuseTitle: t("documents.mainFuse"),
        cableTitle: t("documents.mainCable"),
        switchTitle: rated(
          t("documents.batterySwitch"),
          distribution.batterySwitch,
        ),
        alerts: alertsAbout(source, subject),
        branches: nodesOn("bus"),
      };
    const block = distribution.blocks.find(({ id }) => id === subject.id);
    if (block)
      return {
        kind: "bus",
        name: subjectName(words, plan, subject) ?? "",
        rating: facts(
          t("documents.ways", { count: block.ways }),
          rated("", block.rating),
        ),
        run,
        fuseTitle: t("documents.feederFuse"),
        cableTitle: t("documents.feeder"),
        switchTitle: null,
        alerts: alertsAbout(source, subject),
        branches: nodesOn(block.id),
      };
    const isolator = distribution.isolators.get(subject.id ?? "");
    return {
      kind: "device",
      run,
      isolator: isolator ? rated(t("documents.isolator"), isolator) : null,
      box: boxOf(branch),
      behind: attachmentsOf(branch),
    };
  }

  return nodesOn("battery");
}

export function diagramOf(source: Source): Diagram {
  const distribution = distributionOf(source.plan, source.evaluation);
  return {
    bank: bankBoxes(source, distribution),
    stringFuses: stringFuseText(source),
    branches: treeOf(source, distribution),
    unwired: [...appliancesOf(source), ...emptyBlocksOf(source)],
  };
}
