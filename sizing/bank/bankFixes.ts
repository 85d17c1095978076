import { suitsVoltage } from "sizing/charging/chargers";
import type { Finding } from "sizing/findings";
import { RANGES } from "sizing/model/limits";
import type { ChargerType, Plan } from "sizing/model/records";
import {
  capacityOf,
  matchingArrangements,
  unitsOf,
  type Arrangement,
} from "./batteries";
import {
  withBattery,
  withCharger,
  withChargerHours,
  withDepth,
  type PlanEdit,
} from "./edits";
import { evaluateBank } from "./evaluateBank";
import type { Gap } from "./figures";
import { measureDays } from "./measureDays";

/** One tap that mends a finding about the bank or its charging. */
export type BankFix = { edit: PlanEdit } & (
  | { kind: "arrange"; arrangement: Arrangement }
  | { kind: "enlarge"; units: number; capacityAh: number }
  | { kind: "depth"; dodPct: number }
  | { kind: "hours"; type: ChargerType; hours: number }
  | { kind: "switchOn"; type: ChargerType }
  | { kind: "nominalVoltage"; volts: number }
);

/** Beyond these, a suggested bank of larger units is the better answer. */
const MOST_ADDED_STRINGS = 3;
const MENDED_BY_CAPACITY: Finding["code"][] = [
  "bankTooSmall",
  "heavyLoads",
  "dischargeLimit",
];

function rearranged(plan: Plan, id: string | undefined): BankFix[] {
  const row = plan.batteries.find((battery) => battery.id === id);
  if (!row) return [];
  return matchingArrangements(row, plan.system.voltage).map((arrangement) => ({
    kind: "arrange",
    arrangement,
    edit: withBattery(row.id, arrangement),
  }));
}

/** More of the same battery, where the bank is of one model. */
function enlarged(plan: Plan): BankFix[] {
  const [row, ...others] = plan.batteries;
  if (!row || others.length > 0) return [];
  const most = Math.min(
    RANGES.count.max,
    row.parallelCount + MOST_ADDED_STRINGS,
  );
  for (let count = row.parallelCount + 1; count <= most; count++) {
    const edit = withBattery(row.id, { parallelCount: count });
    const { findings } = evaluateBank({ ...edit(plan), chargers: [] }, []);
    if (findings.some(({ code }) => MENDED_BY_CAPACITY.includes(code)))
      continue;
    const larger = { ...row, parallelCount: count };
    const [units, capacityAh] = [unitsOf(larger), capacityOf(larger)];
    return [{ kind: "enlarge", units, capacityAh, edit }];
  }
  return [];
}

function switchedOn(plan: Plan, day: string | null): BankFix[] {
  const mends = (edit: BankFix["edit"]): boolean =>
    measureDays(edit(plan)).days.some(
      ({ name, charging }) => name === day && charging.keepsUp,
    );
  const charger = plan.chargers.find(
    (each) =>
      !each.enabled &&
      suitsVoltage(each, plan.system.voltage) &&
      mends(withCharger(each.id, { enabled: true })),
  );
  if (!charger) return [];
  const edit = withCharger(charger.id, { enabled: true });
  return [{ kind: "switchOn", type: charger.type, edit }];
}

function runLonger({ hours }: Gap): BankFix[] {
  if (!hours) return [];
  const { chargerId, type, day, totalH } = hours;
  const edit = withChargerHours(chargerId, day, totalH);
  return [{ kind: "hours", type, hours: totalH, edit }];
}

/** The best first. Each clears its finding. */
export function bankFixesFor(plan: Plan, found: Finding): BankFix[] {
  switch (found.code) {
    case "bankVoltage":
      return rearranged(plan, found.subject.id);
    case "bankTooSmall":
    case "heavyLoads":
    case "dischargeLimit":
      return enlarged(plan);
    case "leadTooDeep":
    case "leadFreezing": {
      const dodPct = found.advisedDodPct;
      return [{ kind: "depth", dodPct, edit: withDepth(dodPct) }];
    }
    case "chargeDeficit":
    case "bankRunsDown":
      return [...switchedOn(plan, found.day), ...runLonger(found.gap)];
    case "chargerVoltage": {
      const { subject, isSetpoint, systemV: volts } = found;
      if (!isSetpoint || subject.id === undefined) return [];
      const edit = withCharger(subject.id, { outputV: volts });
      return [{ kind: "nominalVoltage", volts, edit }];
    }
    default:
      return [];
  }
}
