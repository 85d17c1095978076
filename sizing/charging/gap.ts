import { roundUp } from "sizing/arithmetic";
import { hoursOn, type DayIndex } from "sizing/bank/days";
import type { Gap, MoreHours, MoreSolar } from "sizing/bank/figures";
import type { Day } from "sizing/bank/measureDays";
import type { Plan } from "sizing/model/records";
import { panelCurrentA, type ChargerSource, type Source } from "./chargers";
import {
  dailyGainOf,
  loadBank,
  stretchesOf,
  verdictOf,
  type LoadedBank,
} from "./cycle";

const USUAL_SUN_HOURS = 4;
const PANEL_STEP_W = 10;
/** What so many times the missing energy cannot do, no panel can. */
const MOST_PANEL_RATIO = 1000;
const STEPS_PER_HOUR = 10;

/** A shortfall to close, with its missing Ah as the chargers must give them. */
interface Shortage {
  loaded: LoadedBank;
  sources: readonly ChargerSource[];
  missingAh: number;
}

/** The least whole number from `first` to `last` that passes. It is usually `first`, or close to it. */
function leastThat(
  passes: (count: number) => boolean,
  first: number,
  last: number,
): number | null {
  if (first > last) return null;
  if (passes(first)) return first;
  if (!passes(last)) return null;
  let [failing, passing] = [first, last];
  for (let stride = 1; passing - failing > 1; stride *= 4) {
    const next = Math.min(
      failing + stride,
      Math.floor((failing + passing) / 2),
    );
    if (passes(next)) passing = next;
    else failing = next;
  }
  return passing;
}

function holds(loaded: LoadedBank, sources: readonly Source[]): boolean {
  return verdictOf(loaded, sources).kind === "holds";
}

function moreSolar(
  { loaded, sources, missingAh }: Shortage,
  { system, chargers }: Plan,
  day: DayIndex,
): MoreSolar | null {
  const ownHours = chargers
    .filter(({ type }) => type === "solar")
    .map((charger) => hoursOn(charger, day))
    .filter((hours) => hours > 0);
  const hours = ownHours.length > 0 ? Math.min(...ownHours) : USUAL_SUN_HOURS;
  const stepA = panelCurrentA(PANEL_STEP_W, system.voltage);
  const stepsFor = (ah: number): number =>
    Math.max(1, roundUp(ah / hours / stepA));
  const steps = leastThat(
    (count) => holds(loaded, [...sources, { currentA: count * stepA, hours }]),
    stepsFor(missingAh),
    stepsFor(MOST_PANEL_RATIO * loaded.usedAh),
  );
  return steps === null
    ? null
    : {
        panelW: steps * PANEL_STEP_W,
        currentA: steps * stepA,
        sunHours: hours,
      };
}

/** Nobody can add hours of sun. Of the others, a charger in daily use comes first, then the stronger. */
function moreHours(
  { loaded, sources, missingAh }: Shortage,
  day: DayIndex,
): MoreHours | null {
  const candidates = sources
    .filter(({ charger }) => charger.type !== "solar")
    .sort(
      (a, b) =>
        Number(b.hours > 0) - Number(a.hours > 0) || b.currentA - a.currentA,
    );
  for (const source of candidates) {
    const { charger, currentA, hours } = source;
    const others = sources.filter((other) => other !== source);
    const totalOf = (steps: number): number =>
      Math.min(24, Number((hours + steps / STEPS_PER_HOUR).toFixed(9)));
    const steps = leastThat(
      (count) =>
        holds(loaded, [...others, { currentA, hours: totalOf(count) }]),
      Math.max(1, roundUp((missingAh / currentA) * STEPS_PER_HOUR)),
      roundUp((24 - hours) * STEPS_PER_HOUR),
    );
    if (steps === null) continue;
    const totalH = totalOf(steps);
    const { id: chargerId, type } = charger;
    return { chargerId, type, day, moreH: totalH - hours, totalH };
  }
  return null;
}

/** What would make the installed bank hold, or else the recommended one. Each answer is tried on the chart's own model. */
export function gapOf(plan: Plan, { bank, charging, index }: Day): Gap {
  const loaded = loadBank(bank.demand, bank.plannedAh);
  if (!loaded) return { solar: null, hours: null };
  const { sources } = charging;
  const dailyLoss = Math.max(0, -dailyGainOf(stretchesOf(loaded, sources)));
  const missingAh = (dailyLoss * loaded.holdsAh) / loaded.chargeEfficiency;
  const shortage = { loaded, sources, missingAh };
  return {
    solar: moreSolar(shortage, plan, index),
    hours: moreHours(shortage, index),
  };
}
