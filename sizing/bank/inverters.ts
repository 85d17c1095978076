import { exceeds, roundUp, sum } from "sizing/arithmetic";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { Load } from "sizing/model/records";
import { hoursOn, type DayIndex } from "./days";

const LOADS: Subject = { kind: "loads" };
/** For a moment, an inverter gives this many times its rating. */
export const SURGE_RATIO = 2;

/** The inverters and what is plugged into them. */
export interface Mains {
  /** Largest first, and of equals the one that idles at more. */
  inverters: Load[];
  /** Largest first. */
  appliances: Load[];
}

export function mainsOf(loads: readonly Load[]): Mains {
  const largestFirst = (kind: Load["kind"]): Load[] =>
    loads
      .filter((load) => load.kind === kind)
      .sort((a, b) => b.powerW - a.powerW || b.idleW - a.idleW);
  return {
    inverters: largestFirst("inverter"),
    appliances: largestFirst("appliance"),
  };
}

/** The hours that the largest inverter must stay on, where no inverter is on as long as the appliances. */
export function raisedIdleHours(
  { inverters, appliances }: Mains,
  day: DayIndex,
): number | null {
  const longestH = (loads: Load[]): number =>
    Math.max(0, ...loads.map((load) => hoursOn(load, day)));
  const neededH = longestH(appliances);
  return neededH > longestH(inverters) ? neededH : null;
}

function soldInverterW(leastW: number): number {
  const stepW = leastW > 600 ? 500 : 100;
  return stepW * roundUp(leastW / stepW);
}

export function checkInverters({ inverters, appliances }: Mains): Finding[] {
  const [largest] = inverters;
  if (!largest)
    return appliances.length > 0 ? [finding("noInverter", LOADS, {})] : [];
  if (appliances.length === 0) return [finding("noAppliances", LOADS, {})];

  const inverterW = largest.powerW;
  return appliances.flatMap(({ id, powerW, peakW }) => {
    const subject: Subject = { kind: "load", id };
    const startW = peakW ?? 0;
    const leastW = Math.max(powerW, startW / SURGE_RATIO);
    const figures = { inverterW, neededW: soldInverterW(leastW) };
    const findings: Finding[] = [];
    if (exceeds(powerW, inverterW))
      findings.push(
        finding("applianceTooLarge", subject, { ...figures, powerW }),
      );
    if (exceeds(startW, SURGE_RATIO * inverterW))
      findings.push(
        finding("inverterSurge", subject, { ...figures, powerW: startW }),
      );
    return findings;
  });
}

/** Appliances can take turns, except with those that are on all day. */
export function checkSharedInverters(
  { inverters, appliances }: Mains,
  { index, name }: { index: DayIndex; name: string | null },
): Finding[] {
  const used = appliances.filter((load) => hoursOn(load, index) > 0);
  const isAllDay = (load: Load): boolean => hoursOn(load, index) === 24;
  const atOnce = [
    ...used.filter(isAllDay),
    ...used.filter((load) => !isAllDay(load)).slice(0, 1),
  ];
  const inverterW = sum(inverters, (load) => load.powerW);
  const overload = (
    code: "inverterOverloaded" | "appliancesTakeTurns",
    group: Load[],
  ): Finding | null => {
    const powerW = sum(group, (load) => load.powerW);
    // One appliance alone, and no inverter at all, have findings of their own.
    return inverterW > 0 && group.length > 1 && exceeds(powerW, inverterW)
      ? (finding(code, LOADS, { powerW, inverterW, day: name }) as Finding)
      : null;
  };
  const found =
    overload("inverterOverloaded", atOnce) ??
    overload("appliancesTakeTurns", used);
  return found ? [found] : [];
}
