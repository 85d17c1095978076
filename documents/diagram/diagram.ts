import { converterText, facts, sentences } from "i18n";
import {
  converterOf,
  isInstalled,
  nodesBelow,
  type Fitting,
  type ListedCable,
  type NetworkNode,
} from "sizing";
import { busBlockOf } from "../busBlock";
import { alertsAbout } from "../findings";
import {
  leastCurrentText,
  nameOf,
  numbered,
  otherVoltageText,
  waysText,
} from "../phrases";
import { materialsFor, type Source } from "../source";
import type { Paragraph } from "../typeset";
import { bankBoxes, stringFuseText } from "./bank";
import { appliancesOf, deviceText, emptyBlocksOf } from "./devices";
import { labelsOf, type RunLabels } from "./labels";
import { arrayAttachment } from "./solar";
import { cableStep, fuseStep, plainStep, type Step } from "./steps";

/** A box at the end of a run: a load or a charger. */
export interface DeviceNode {
  kind: "device";
  run: RunLabels;
  /** Empty without one. */
  isolator: string;
  box: Paragraph[];
  /** What hangs from the box, in order: a starter battery, panels, or chargers that share an inverter's cable. */
  behind: Attachment[];
}

export interface Attachment {
  /** Null for a charger that has no cable of its own. */
  run: RunLabels | null;
  steps: Step[];
  box: Paragraph[];
}

/** The bus, a fuse block or a converter, with the cable that feeds it. */
export interface BusNode {
  kind: "bus";
  name: string;
  run: RunLabels;
  steps: Step[];
  isConverter: boolean;
  text: Paragraph[];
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

/** Says which fuses share the block at the bus, and how that is fed. Nothing is said of one that is only taken to be there. */
function busBlockText(source: Source, main: NetworkNode): Paragraph[] {
  const block = busBlockOf(source);
  if (!block) return [];
  const { words } = source;
  const { t } = words;
  const { fitting, cables, feed, buysFeed } = block;
  if (fitting.isThere && !buysFeed) return [];
  const numbers = cables.map(({ node }) => node.number).join(", ");
  const parts = facts(
    !fitting.isThere &&
      facts(
        t(feed ? "documents.busBlock" : "documents.fuseBlock"),
        waysText(words, fitting),
        t("documents.holdsFuses", { numbers }),
      ),
    feed && `${t("documents.busBlockLink")} ${feed}`,
  );
  return [
    isInstalled(main.cable)
      ? ["note", t("documents.toBuyParts", { parts })]
      : ["detail", parts],
  ];
}

function treeOf(source: Source): DiagramNode[] {
  const { words } = source;
  const { t } = words;
  const { cables, fittings } = materialsFor(source);
  const fittingAt = (
    node: NetworkNode,
    kind: Fitting["kind"],
  ): Fitting | undefined =>
    fittings.find((each) => each.node === node && each.kind === kind);
  const rated = (title: string, fitting: Fitting | undefined): string =>
    fitting?.rating
      ? sentences(title, leastCurrentText(words, fitting.rating))
      : "";
  const nodesOn = (parent: NetworkNode | null): DiagramNode[] =>
    cables.filter(({ node }) => node.parent === parent).map(nodeOf);

  /** A supply has its fuse at the starter battery's end. */
  function attachmentOf(node: NetworkNode): Attachment {
    const cable = cables.find((each) => each.node === node);
    const run = cable ? labelsOf(source, cable) : null;
    return (
      (cable && arrayAttachment(source, cable, fittings)) ?? {
        run,
        steps: run ? [cableStep(run), fuseStep(run)] : [],
        box: deviceText(source, node),
      }
    );
  }

  /** What stands at the end of a main cable or feeder. */
  function busText(node: NetworkNode, name: string): Paragraph[] {
    if (node.kind === "main") {
      const bar = fittingAt(node, "positiveBar") ?? fittingAt(node, "busBlock");
      return [
        ["strong", facts(name, rated("", bar))],
        ...busBlockText(source, node),
      ];
    }
    const spec = converterText(words, node);
    if (spec) {
      return [
        ["strong", name],
        ["detail", facts(t("documents.converter"), spec)],
      ];
    }
    const block = fittingAt(node, "block");
    const ways = block && waysText(words, block);
    return [
      [
        "strong",
        facts(name, otherVoltageText(source, node), ways, rated("", block)),
      ],
    ];
  }

  function nodeOf(cable: ListedCable): DiagramNode {
    const { node } = cable;
    const run = labelsOf(source, cable);
    const switchText = (kind: "batterySwitch" | "isolator"): string =>
      rated(t(`documents.${kind}`), fittingAt(node, kind));
    const isMain = node.kind === "main";
    if (!isMain && node.kind !== "block")
      return {
        kind: "device",
        run,
        isolator: switchText("isolator"),
        box: deviceText(source, node),
        behind: nodesBelow(node).map(attachmentOf),
      };
    const name = isMain ? t("documents.bus") : nameOf(source, node);
    const title = t(isMain ? "documents.mainCable" : "documents.feeder");
    return {
      kind: "bus",
      name,
      run,
      steps: [
        fuseStep(
          run,
          t(isMain ? "documents.mainFuse" : "documents.feederFuse"),
        ),
        ...(isMain ? [plainStep("switch", switchText("batterySwitch"))] : []),
        cableStep(
          run,
          numbered(node, title),
          alertsAbout(source, node.subject),
        ),
      ],
      isConverter: converterOf(node) !== null,
      text: busText(node, name),
      branches: nodesOn(node),
    };
  }

  return nodesOn(null);
}

export function diagramOf(source: Source): Diagram {
  return {
    bank: bankBoxes(source),
    stringFuses: stringFuseText(source),
    branches: treeOf(source),
    unwired: [...appliancesOf(source), ...emptyBlocksOf(source)],
  };
}
