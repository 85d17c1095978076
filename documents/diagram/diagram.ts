import { facts, sentences } from "i18n";
import {
  isInstalled,
  nodesBelow,
  type Fitting,
  type ListedCable,
  type NetworkNode,
} from "sizing";
import { busBlockOf } from "../busBlock";
import {
  conversionSpec,
  leastCurrentText,
  nameOf,
  numbered,
  waysText,
} from "../phrases";
import { materialsFor, type Source } from "../source";
import type { Paragraph } from "../typeset";
import { bankBoxes, stringFuseText } from "./bank";
import { appliancesOf, deviceText, emptyBlocksOf } from "./devices";
import { alertsAbout, labelsOf, type RunLabels } from "./labels";
import { arrayAttachment } from "./solar";
import { cableStep, fuseStep, type Step } from "./steps";

/** A box at the end of a run: a load or a charger. */
export interface DeviceNode {
  kind: "device";
  run: RunLabels;
  isolator: string | null;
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
  const parts = facts(
    !fitting.isThere &&
      facts(
        t(feed ? "documents.busBlock" : "documents.fuseBlock"),
        waysText(words, fitting),
      ),
    !fitting.isThere &&
      t("documents.holdsFuses", {
        numbers: cables.map(({ node }) => node.number).join(", "),
      }),
    feed && `${t("documents.busBlockLink")} ${feed}`,
  );
  return [
    isInstalled(main.cable)
      ? ["note", t("documents.toBuyParts", { parts })]
      : ["detail", parts],
  ];
}

function treeOf(source: Source): DiagramNode[] {
  const { words, plan } = source;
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

  function busOf(node: NetworkNode, run: RunLabels): BusNode {
    const block = fittingAt(node, "busBlock");
    const name = t("documents.bus");
    const batterySwitch = rated(
      t("documents.batterySwitch"),
      fittingAt(node, "batterySwitch"),
    );
    return {
      kind: "bus",
      name,
      run,
      steps: [
        fuseStep(run, t("documents.mainFuse")),
        { symbol: "switch", text: [["plain", batterySwitch]] },
        cableStep(
          run,
          numbered(node, t("documents.mainCable")),
          alertsAbout(source, node.subject),
        ),
      ],
      isConverter: false,
      text: [
        [
          "strong",
          facts(name, rated("", fittingAt(node, "positiveBar") ?? block)),
        ],
        ...busBlockText(source, node),
      ],
      branches: nodesOn(node),
    };
  }

  function blockOf(
    node: NetworkNode & { kind: "block" },
    run: RunLabels,
  ): BusNode {
    const { converter } = node.cable;
    const block = fittingAt(node, "block");
    const name = nameOf(source, node);
    return {
      kind: "bus",
      name,
      run,
      steps: [
        fuseStep(run, t("documents.feederFuse")),
        cableStep(
          run,
          numbered(node, t("documents.feeder")),
          alertsAbout(source, node.subject),
        ),
      ],
      isConverter: converter !== null,
      text: converter
        ? [
            ["strong", name],
            [
              "detail",
              facts(
                t("documents.converter"),
                conversionSpec(words, node, converter),
              ),
            ],
          ]
        : [
            [
              "strong",
              facts(
                name,
                node.voltage !== plan.system.voltage &&
                  words.volts(node.voltage),
                block && waysText(words, block),
                rated("", block),
              ),
            ],
          ],
      branches: nodesOn(node),
    };
  }

  function nodeOf(cable: ListedCable): DiagramNode {
    const { node } = cable;
    const run = labelsOf(source, cable);
    if (node.kind === "main") return busOf(node, run);
    if (node.kind === "block") return blockOf(node, run);
    return {
      kind: "device",
      run,
      isolator:
        rated(t("documents.isolator"), fittingAt(node, "isolator")) || null,
      box: deviceText(source, node),
      behind: nodesBelow(node).map(attachmentOf),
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
