import { findComponent } from "catalog";
import {
  componentName,
  converterText,
  facts,
  feedName,
  fuseLabel,
  fuseNameText,
  fuseRatingText,
  raisedHoursText,
  sentences,
  stringFuseRatingText,
  wireText,
  type Words,
} from "i18n";
import {
  chargedAhOf,
  isSlow,
  panelsIn,
  type Charger,
  type CircuitResult,
  type Day,
  type DayIndex,
  type NetworkNode,
  type Plan,
} from "sizing";

/** A figure, and the few words after it. */
interface Cell {
  value: string;
  note?: string;
}

export type Sizes = Record<"wire" | "fuse" | "drop", Cell>;

/** Empty for the usual blade fuse, and where `longFuseName` names it. An installed fuse's type is not known. */
function fuseType(words: Words, circuit: CircuitResult): string {
  const { run, fuse, fuseComponent } = circuit;
  if (fuseComponent?.category === "breaker") return fuseLabel(words, circuit);
  if (!fuse?.family || fuse.family === "blade" || fuseComponent) return "";
  return run.ownFuseA === null || isSlow(fuse)
    ? words.t(`row.type.${fuse.family}`)
    : "";
}

/** A picked product, or what a fuse of no listed type must withstand. */
function longFuseName(words: Words, circuit: CircuitResult | null): string {
  if (!circuit?.fuse) return "";
  const { run, fuse, fuseComponent } = circuit;
  return fuseComponent || (!fuse.family && run.ownFuseA === null)
    ? fuseNameText(words, circuit)
    : "";
}

function fuseCell(words: Words, circuit: CircuitResult): Cell {
  const { t } = words;
  const { basis, isInstalled, ownFuseA } = circuit.run;
  if (basis.kind !== "array") {
    const isNew = isInstalled && ownFuseA === null;
    return {
      value: fuseRatingText(words, circuit),
      note: facts(fuseType(words, circuit), isNew && t("row.new")),
    };
  }
  if (!basis.figures.needsStringFuses) return { value: t("row.noFuseNeeded") };
  return {
    value: stringFuseRatingText(words, basis),
    note: t("row.type.solar"),
  };
}

export function sizesOf(words: Words, circuit: CircuitResult): Sizes {
  const { run, dropPct } = circuit;
  const isNew = run.isInstalled && !run.givenWire?.isInstalled;
  return {
    wire: {
      value: wireText(words, circuit),
      note: isNew ? words.t("row.new") : "",
    },
    fuse: fuseCell(words, circuit),
    drop: { value: words.percent(dropPct) },
  };
}

/** Names only the parts that take the place of those at fault. */
export function replacementText(
  words: Words,
  { run, replacement }: CircuitResult,
): string {
  if (!replacement?.circuit.chosenSize) return "";
  const { wire, fuse, circuit } = replacement;
  const parts = facts(
    wire && wireText(words, circuit),
    fuse && sentences(fuseRatingText(words, circuit), fuseType(words, circuit)),
  );
  return words.t(run.ownFuseA === 0 ? "row.fit" : "row.replace", { parts });
}

function chargeText(
  words: Words,
  { system }: Plan,
  charger: Charger,
  day: DayIndex,
): string {
  const { t, amps, volts, ampHours } = words;
  const amount = ampHours(chargedAhOf(charger, system.voltage, day));
  return facts(
    amps(charger.outputA),
    charger.type === "solar" &&
      !charger.array &&
      charger.panelW !== null &&
      words.amount(charger.panelW, "W"),
    charger.outputV !== system.voltage && volts(charger.outputV),
    charger.enabled ? t("units.perDay", { amount }) : t("chargers.off"),
  );
}

/** What the run carries, with the voltage where that is not the system's. */
function carriedText(
  words: Words,
  plan: Plan,
  node: NetworkNode,
  circuit: CircuitResult | null,
): string {
  const { t, amps, volts, amount } = words;
  if (node.kind === "array")
    return `${panelsIn(node.cable)} × ${amount(node.cable.unitW, "W")}`;
  const conversion = converterText(words, node);
  if (conversion) return conversion;
  const current = circuit && amps(circuit.run.currentA);
  return facts(
    node.voltage !== plan.system.voltage && volts(node.voltage),
    circuit?.run.basis.kind === "startUp"
      ? t("row.most", { current })
      : current,
  );
}

/** A charger's row has no room for a length that is known. */
function stateText(
  { t, length }: Words,
  { system }: Plan,
  { run }: CircuitResult,
): string {
  if (run.isInstalled) return t("row.installed");
  if (run.lengthOneWayM === null) return t("row.noLength");
  return run.subject.kind === "charger"
    ? ""
    : length(run.lengthOneWayM, system.lengthUnit);
}

/** What stands beside a run's name. */
export function detailText(
  words: Words,
  plan: Plan,
  node: NetworkNode,
  circuit: CircuitResult | null,
  day: DayIndex,
): string {
  return facts(
    node.kind === "charger"
      ? chargeText(words, plan, node.cable, day)
      : carriedText(words, plan, node, circuit),
    circuit?.run.isCritical && words.t("loadEditor.circuitOption.critical"),
    circuit && stateText(words, plan, circuit),
  );
}

/** A line of its own, which most runs do without. */
export function remarkText(
  words: Words,
  plan: Plan,
  node: NetworkNode,
  circuit: CircuitResult | null,
  { energy }: Day,
): string {
  const { t } = words;
  const isCharger = node.kind === "charger";
  const product = isCharger && findComponent(node.cable.componentId);
  return facts(
    product && componentName(product),
    !circuit &&
      (isCharger
        ? t("chargers.sharesCable", { name: feedName(words, plan, node.feed) })
        : t("loads.emptyBlock")),
    longFuseName(words, circuit),
    raisedHoursText(
      words,
      energy.uses.find(({ id }) => id === node.subject.id),
    ),
  );
}
