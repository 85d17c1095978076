import { findComponent } from "catalog";
import {
  arrangementText,
  batteryLines,
  bmsText,
  converterText,
  facts,
  recommendedText,
  sentences,
  unitText,
} from "i18n";
import {
  hasRisen,
  isInstalled,
  panelWOf,
  unitsOf,
  type Charger,
  type Load,
  type Materials,
  type NetworkNode,
} from "sizing";
import { numberedName } from "../phrases";
import type { Source } from "../source";
import { hasProblem, pieces, productTexts, type Part } from "./part";

function batteryParts(source: Source, { bms }: Materials): Part[] {
  const { words, plan } = source;
  const { bank } = source.evaluation;
  const { t } = words;
  const item = t("library.category.battery");
  if (plan.batteries.length === 0) {
    const spec = sentences(
      t("documents.noBattery"),
      bank.recommendedAh > 0 && recommendedText(words, bank),
    );
    return [pieces(words, item, spec, { quantity: null })];
  }
  return [
    ...plan.batteries.map((battery) => {
      const component = findComponent(battery.componentId);
      const { maxDischargeA } = battery;
      const spec = facts(
        unitText(words, battery),
        maxDischargeA !== null &&
          t("documents.delivers", { current: words.amps(maxDischargeA) }),
        unitsOf(battery) > 1 && arrangementText(words, battery),
        bmsText(words, battery, component),
      );
      return pieces(words, item, spec, {
        quantity: unitsOf(battery),
        isThere: battery.owned,
        hasProblem: hasProblem(source, [
          { kind: "battery", id: battery.id },
          { kind: "bank" },
        ]),
        component: productTexts(words, component),
      });
    }),
    ...bms.map(({ battery, count }) => {
      const component = findComponent(battery.componentId);
      const spec = component
        ? t("documents.makersBms")
        : t("documents.cellsBms", { cells: battery.seriesCount });
      return pieces(words, t("documents.bms"), spec, {
        quantity: count,
        isThere: battery.owned,
        usedFor: [batteryLines(words, battery, component).title],
      });
    }),
  ];
}

/** An inverter/charger is one device, unless its charger is a product of its own, or only one of the two is there. */
function isBuiltIn({ kind, cable, parent }: NetworkNode): boolean {
  return (
    kind === "charger" &&
    parent?.kind === "load" &&
    !findComponent(cable.componentId) &&
    isInstalled(cable) === isInstalled(parent.cable)
  );
}

function inverterPart(
  source: Source,
  node: NetworkNode,
  { powerW }: Load,
): Part {
  const { words } = source;
  const { t } = words;
  const builtIn = node.children.filter(isBuiltIn);
  const spec = facts(
    words.amount(powerW, "W"),
    `${words.volts(node.voltage)} DC`,
    ...builtIn.map(
      ({ kind, cable }) =>
        kind === "charger" &&
        t("documents.withCharger", { current: words.amps(cable.outputA) }),
    ),
  );
  return pieces(words, t("loadEditor.kindOption.inverter"), spec, {
    hasProblem: hasProblem(
      source,
      [node, ...builtIn].map(({ subject }) => subject),
      (found) => "inverterW" in found,
    ),
  });
}

function chargerPart(
  source: Source,
  node: NetworkNode,
  charger: Charger,
): Part {
  const { words } = source;
  const { t } = words;
  const { type, outputA, outputV, componentId } = charger;
  const panelW = panelWOf(charger);
  const [feed] = node.children;
  const spec = facts(
    t(`chargerType.${type}`),
    words.amps(outputA),
    words.volts(outputV),
    feed?.kind === "supply" &&
      t("documents.inputOf", { voltage: words.volts(feed.voltage) }),
    panelW !== null &&
      t("documents.forPanels", { power: words.amount(panelW, "W") }),
    feed?.kind === "array" &&
      t("documents.inputOf", {
        voltage: `≥ ${words.volts(feed.cable.maxInputV)}`,
      }),
  );
  return pieces(words, t("library.category.charger"), spec, {
    component: productTexts(words, findComponent(componentId)),
    hasProblem: hasProblem(
      source,
      [node, ...node.children].map(({ subject }) => subject),
      ({ code }) => code === "chargeRate",
    ),
  });
}

/** Null for a load or a block that the list does not buy. */
function devicePart(source: Source, node: NetworkNode): Part | null {
  const { words } = source;
  if (node.kind === "load" && node.cable.kind === "inverter")
    return inverterPart(source, node, node.cable);
  if (node.kind === "charger" && !isBuiltIn(node))
    return chargerPart(source, node, node.cable);
  const spec = converterText(words, node);
  if (!spec) return null;
  return pieces(words, words.t("documents.converter"), spec, {
    hasProblem: hasProblem(source, [node.subject]),
  });
}

export function equipmentParts(source: Source, materials: Materials): Part[] {
  return [
    ...batteryParts(source, materials),
    ...materials.nodes.flatMap((node) => {
      const part = devicePart(source, node);
      if (!part) return [];
      const isThere = isInstalled(node.cable);
      // Its fuse must grow, so its figures may be those of another device.
      const hasGrown = materials.cables.some(
        (cable) => cable.node === node && hasRisen(cable),
      );
      return {
        ...part,
        usedFor: [numberedName(source, node)],
        isThere,
        checks:
          isThere && hasGrown ? [source.words.t("documents.checkRating")] : [],
      };
    }),
  ];
}
