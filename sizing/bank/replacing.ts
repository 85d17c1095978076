import { sum } from "sizing/arithmetic";
import { MAX_BATTERY_ROWS } from "sizing/model/limits";
import type { Battery } from "sizing/model/records";
import { isSameUnit, unitsOf } from "./batteries";
import { unusedId, type PlanEdit } from "./edits";

type NewBank = Omit<Battery, "id" | "systemId" | "owned">;

/** Old and new units do not belong in one string, so only whole strings stay owned. */
function ownedStrings(rows: readonly Battery[], bank: NewBank): number {
  const owned = rows.filter((row) => row.owned && isSameUnit(row, bank));
  const strings = Math.floor(sum(owned, unitsOf) / bank.seriesCount);
  return Math.min(strings, bank.parallelCount);
}

/** How many units a bank takes beyond the owned ones of the rows that it replaces. Null where none is owned. */
export function unitsToBuy(
  rows: readonly Battery[],
  bank: NewBank,
): number | null {
  if (!rows.some(({ owned }) => owned)) return null;
  return unitsOf(bank) - ownedStrings(rows, bank) * bank.seriesCount;
}

/** Puts a bank in the place of some rows, and under their ids: one row for its owned strings, one for those to buy. */
export function withBank(ids: readonly string[], bank: NewBank): PlanEdit {
  return (plan) => {
    const { system, batteries } = plan;
    const replaced = batteries.filter(({ id }) => ids.includes(id));
    const others = batteries.filter(({ id }) => !ids.includes(id));
    const hasRoom = others.length + 2 <= MAX_BATTERY_ROWS;
    const owned = ownedStrings(replaced, bank);
    const kept = hasRoom || owned === bank.parallelCount ? owned : 0;
    const rows = [
      { owned: true, parallelCount: kept },
      { owned: false, parallelCount: bank.parallelCount - kept },
    ]
      .filter(({ parallelCount }) => parallelCount > 0)
      .map((part, index) => ({
        ...bank,
        ...part,
        id: ids[index] ?? unusedId(system.id, "battery", batteries),
        systemId: system.id,
      }));
    const place = Math.max(
      0,
      batteries.findIndex(({ id }) => ids.includes(id)),
    );
    return {
      ...plan,
      batteries: [...others.slice(0, place), ...rows, ...others.slice(place)],
    };
  };
}
