import { exceeds, roundDown, roundUp } from "sizing/arithmetic";
import { hoursOn } from "sizing/bank/days";
import type { Gap, MoreHours, MoreSolar } from "sizing/bank/figures";
import type { Day } from "sizing/bank/measureDays";
import { isInstalled } from "sizing/model/cables";
import { MAX_CHARGERS, RANGES } from "sizing/model/limits";
import type { Charger, Plan, SolarArray, Voltage } from "sizing/model/records";
import { measureArray } from "sizing/solar/array";
import { checkArray } from "sizing/solar/arrayChecks";
import {
  labelOf,
  panelCurrentA,
  panelWOf,
  type ChargerSource,
  type Source,
} from "./chargers";
import { chargeLimitA } from "./charging";
import {
  controllersFor,
  FULL_RATIO,
  isControllerFull,
  LARGEST_CONTROLLER_A,
} from "./controllers";
import { cycleOf, loadBank, type LoadedBank } from "./cycle";
import { holds } from "./verdict";

const ASSUMED_SUN_HOURS = 3;
const PANEL_STEP_W = 10;
const STEPS_PER_HOUR = 10;

interface Shortage {
  plan: Plan;
  day: Day;
  loaded: LoadedBank;
  /** To break even, as the chargers must give them. */
  missingAh: number;
}

/** The least whole number from `first` to `last` that passes. It is usually close to `first`. */
function leastThat(
  passes: (count: number) => boolean,
  first: number,
  last: number,
): number | null {
  if (first > last || !passes(last)) return null;
  let [failing, passing] = [first - 1, last];
  for (let stride = 4; passing - failing > 1; stride *= 4) {
    const next = Math.min(
      failing + stride,
      Math.floor((failing + passing) / 2),
    );
    if (passes(next)) passing = next;
    else failing = next;
  }
  return passing;
}

/** Whether the bank holds and refills with `source`, in place of another or besides them all. */
function holdsWith(
  { day, loaded }: Shortage,
  source: Source,
  replaced?: ChargerSource,
): boolean {
  const others = day.charging.sources.filter((other) => other !== replaced);
  return holds(loaded, [...others, source]);
}

interface PanelSteps {
  fromW: number;
  stepW: number;
  /** The most that the panels may give in the end. */
  mostA?: number;
}

/** The fewest watts, in steps, to add to a source's panels with a controller that passes them all. */
function wattsToAdd(
  shortage: Shortage,
  { currentA, hours }: Source,
  { fromW, stepW, mostA = Infinity }: PanelSteps,
  replaced?: ChargerSource,
): number | null {
  const { voltage } = shortage.plan.system;
  const perW = panelCurrentA(1, voltage);
  const evenW = (currentA + shortage.missingAh / hours) / perW;
  const mostW = Math.min(
    RANGES.powerW.max,
    Math.min(mostA, RANGES.currentA.max) / perW,
  );
  const steps = leastThat(
    (count) =>
      holdsWith(
        shortage,
        { currentA: (fromW + count * stepW) * perW, hours },
        replaced,
      ),
    Math.max(0, roundUp((evenW - fromW) / stepW)),
    Math.max(0, roundDown((mostW - fromW) / stepW)),
  );
  return steps === null ? null : steps * stepW;
}

type Panels = Omit<MoreSolar, "exceededChargeA"> & { addedA: number };

function onOwnController(
  shortage: Shortage,
  own: ChargerSource,
): Panels | null {
  const { system, chargers } = shortage.plan;
  const { voltage } = system;
  const { charger, hours } = own;
  const { array, outputA } = charger;
  const fromW = panelWOf(charger) ?? fullPanelW(outputA, voltage);
  const stringW = array && array.unitW * array.series;
  const stepW = stringW ?? PANEL_STEP_W;
  // An array stays on its controller, and any other may get the largest that is sold.
  const mostA = Math.max(
    FULL_RATIO * outputA,
    array ? 0 : LARGEST_CONTROLLER_A,
  );
  const panelW = wattsToAdd(shortage, own, { fromW, stepW, mostA }, own);
  if (panelW === null) return null;

  const totalW = fromW + panelW;
  const panelsA = panelCurrentA(totalW, voltage);
  const isEnough =
    !exceeds(panelsA, outputA) ||
    (!isControllerFull(totalW, outputA, voltage) &&
      holdsWith(shortage, { currentA: outputA, hours }, own));
  const larger = isEnough ? null : controllersFor(totalW, voltage);
  if (larger && larger.controllers > 1) return null;
  const controllerA = larger?.controllerA ?? null;
  const strings = array && array.strings + Math.round(panelW / stepW);
  if (
    strings &&
    panelW > 0 &&
    !(isEnough && mayGrowTo({ ...array, strings }, voltage))
  )
    return null;
  return {
    charger: labelOf(chargers, charger),
    newControllers: 0,
    panelW,
    totalW,
    strings,
    controllerA,
    sunHours: hours,
    addedA: Math.min(panelsA, controllerA ?? outputA) - own.currentA,
  };
}

/** A charger with no panel watts counts as full. */
function fullPanelW(outputA: number, voltage: Voltage): number {
  return roundUp(outputA / panelCurrentA(1, voltage));
}

/** Old and new panels do not match, so an array that is there stays as it is. */
function mayGrowTo(array: SolarArray, voltage: Voltage): boolean {
  return (
    !isInstalled(array) &&
    array.strings <= RANGES.count.max &&
    checkArray({ kind: "charging" }, array, measureArray(array, voltage))
      .length === 0
  );
}

/** In the same sun as `beside`, or without one in an assumed sun. */
function onNewController(shortage: Shortage, beside?: Charger): Panels | null {
  const { system, chargers } = shortage.plan;
  const hours = beside
    ? hoursOn(beside, shortage.day.index)
    : ASSUMED_SUN_HOURS;
  if (hours === 0) return null;
  const steps = { fromW: 0, stepW: PANEL_STEP_W };
  const panelW = wattsToAdd(shortage, { currentA: 0, hours }, steps);
  if (panelW === null) return null;
  const { controllers, controllerA } = controllersFor(panelW, system.voltage);
  if (chargers.length + controllers > MAX_CHARGERS) return null;
  return {
    charger: beside ? labelOf(chargers, beside) : null,
    newControllers: controllers,
    panelW,
    totalW: panelW,
    strings: null,
    controllerA,
    sunHours: hours,
    addedA: panelCurrentA(panelW, system.voltage),
  };
}

function moreSolar(shortage: Shortage): MoreSolar | null {
  const { plan, day } = shortage;
  const [largest] = day.charging.sources
    .filter(({ charger, hours }) => charger.type === "solar" && hours > 0)
    .sort(
      (a, b) =>
        b.currentA - a.currentA || b.charger.outputA - a.charger.outputA,
    );
  const beside =
    largest?.charger ?? plan.chargers.find(({ type }) => type === "solar");
  const panels =
    (largest && onOwnController(shortage, largest)) ??
    onNewController(shortage, beside);
  if (!panels) return null;
  const { addedA, ...advice } = panels;
  const limitA = chargeLimitA(day.bank);
  const { outputA } = day.charging;
  const turnsTooFast =
    !exceeds(outputA, limitA) && exceeds(outputA + addedA, limitA);
  return { ...advice, exceededChargeA: turnsTooFast ? limitA : null };
}

/** Nobody can add hours of sun. Of the others, a charger in daily use comes first, then the stronger. */
function moreHours(shortage: Shortage): MoreHours | null {
  const { plan, day, missingAh } = shortage;
  const candidates = day.charging.sources
    .filter(({ charger }) => charger.type !== "solar")
    .sort(
      (a, b) =>
        Number(b.hours > 0) - Number(a.hours > 0) || b.currentA - a.currentA,
    );
  for (const source of candidates) {
    const { charger, currentA, hours } = source;
    const totalOf = (steps: number): number =>
      Math.min(24, Number((hours + steps / STEPS_PER_HOUR).toFixed(9)));
    const steps = leastThat(
      (count) =>
        holdsWith(shortage, { currentA, hours: totalOf(count) }, source),
      Math.max(1, roundUp((missingAh / currentA) * STEPS_PER_HOUR)),
      roundUp((24 - hours) * STEPS_PER_HOUR),
    );
    if (steps === null) continue;
    const totalH = totalOf(steps);
    return {
      charger: labelOf(plan.chargers, charger),
      day: day.index,
      moreH: totalH - hours,
      totalH,
    };
  }
  return null;
}

/** What would make the planned bank hold and refill. Each answer is tried on the chart's own model. */
export function gapOf(plan: Plan, day: Day): Gap {
  const loaded = loadBank(day.bank.demand, day.bank.plannedAh);
  if (!loaded) return { solar: null, hours: null };
  const dailyLoss = Math.max(0, -cycleOf(loaded, day.charging.sources).gain);
  const missingAh = (dailyLoss * loaded.holdsAh) / loaded.chargeEfficiency;
  const shortage = { plan, day, loaded, missingAh };
  return { solar: moreSolar(shortage), hours: moreHours(shortage) };
}
