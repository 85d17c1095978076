import { sum } from "sizing/arithmetic";
import {
  chargingFixesFor,
  type ChargingFix,
} from "sizing/charging/chargingFixes";
import { evaluate, type Evaluation } from "sizing/evaluate";
import { gainedProblems, type Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import { OTHER_DEVICE } from "sizing/model/defaults";
import { RANGES } from "sizing/model/limits";
import type { Battery, Plan } from "sizing/model/records";
import {
  capacityOf,
  isSameUnit,
  matchesVoltage,
  matchingArrangements,
  stringsOf,
  unitsOf,
  type Arrangement,
} from "./batteries";
import { withDepth, withLoad, type PlanEdit } from "./edits";
import { evaluateBank } from "./evaluateBank";
import { mainsOf } from "./inverters";
import { unitsToBuy, withBank } from "./replacing";

interface NewBank {
  kind: "arrange" | "enlarge";
  arrangement: Arrangement;
  capacityAh: number;
  /** Null where no battery is owned. */
  toBuy: number | null;
}

type Change =
  | ChargingFix
  | ({ edit: PlanEdit } & (
      | NewBank
      | { kind: "depth"; dodPct: number }
      | { kind: "inverter"; powerW: number }
    ));

/** One tap that mends a finding about the bank or its charging. */
export type BankFix = Change & {
  /** The errors and warnings that the plan gains by it. */
  brings: Finding[];
};

/** Beyond these, a suggested bank of larger units is the better answer. */
const MOST_ADDED_STRINGS = 3;
const MENDED_BY_CAPACITY: Finding["code"][] = [
  "bankTooSmall",
  "heavyLoads",
  "dischargeLimit",
];

/** Rows of one model as another arrangement, which takes the first one's id and the lowest depth. */
function rewired(
  kind: NewBank["kind"],
  rows: readonly [Battery, ...Battery[]],
  arrangement: Arrangement,
): Change {
  const dodPct = Math.min(...rows.map((row) => row.dodPct));
  const bank = { ...rows[0], ...arrangement, dodPct };
  return {
    kind,
    arrangement,
    capacityAh: capacityOf(bank),
    toBuy: unitsToBuy(rows, bank),
    edit: withBank(
      rows.map(({ id }) => id),
      bank,
    ),
  };
}

/** Rows of one model that all miss the voltage are wired together. */
function rearranged({ system, batteries }: Plan, id?: string): Change[] {
  const row = batteries.find((battery) => battery.id === id);
  if (!row) return [];
  const alike = batteries.filter(
    (other) =>
      other !== row &&
      isSameUnit(other, row) &&
      !matchesVoltage(other, system.voltage),
  );
  const rows = [row, ...alike] as const;
  return matchingArrangements(row, sum(rows, unitsOf), system.voltage).map(
    (arrangement) => rewired("arrange", rows, arrangement),
  );
}

/** More of the same battery, where the bank is of one model. */
function enlarged(plan: Plan): Change[] {
  const [row, ...others] = plan.batteries;
  if (!row) return [];
  const { seriesCount } = row;
  const isAlike = (other: Battery): boolean =>
    isSameUnit(other, row) && other.seriesCount === seriesCount;
  if (!others.every(isAlike)) return [];
  const strings = stringsOf(plan.batteries);
  const most = Math.min(RANGES.count.max, strings + MOST_ADDED_STRINGS);
  for (
    let parallelCount = strings + 1;
    parallelCount <= most;
    parallelCount++
  ) {
    const fix = rewired("enlarge", [row, ...others], {
      seriesCount,
      parallelCount,
    });
    const { findings } = evaluateBank({ ...fix.edit(plan), chargers: [] }, []);
    if (!findings.some(({ code }) => MENDED_BY_CAPACITY.includes(code)))
      return [fix];
  }
  return [];
}

/** The smaller inverter's typical figures go with it. */
function largerInverter({ loads }: Plan, powerW: number): Change[] {
  const [largest] = mainsOf(loads).inverters;
  if (!largest) return [];
  const fields = { ...OTHER_DEVICE, powerW, deviceId: null };
  return [{ kind: "inverter", powerW, edit: withLoad(largest.id, fields) }];
}

function changesFor(plan: Plan, found: Finding): Change[] {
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
    case "applianceTooLarge":
    case "inverterSurge":
      return largerInverter(plan, found.neededW);
    default:
      return chargingFixesFor(plan, found);
  }
}

/** More charge is never worth an error, such as a cable that no longer carries it. */
const isWorthIt = (fix: BankFix): boolean =>
  !("charger" in fix) ||
  fix.brings.every(({ severity }) => severity !== "error");

/** Each clears its finding. Those that bring no new problem come first. `evaluationOf` is for a caller that remembers evaluations. */
export function bankFixesFor(
  plan: Plan,
  found: Finding,
  components: readonly Component[] = [],
  evaluationOf = (each: Plan): Evaluation => evaluate(each, components),
): BankFix[] {
  const changes = changesFor(plan, found);
  if (changes.length === 0) return [];
  const known = evaluationOf(plan).findings;
  return changes
    .map((change) => ({
      ...change,
      brings: gainedProblems(known, evaluationOf(change.edit(plan)).findings),
    }))
    .filter(isWorthIt)
    .sort((a, b) => a.brings.length - b.brings.length);
}
