import { sourcesOf } from "sizing/charging/chargers";
import { measureCharging, type Charging } from "sizing/charging/charging";
import type { Plan } from "sizing/model/records";
import { plannedOf, sizeBank, type Bank } from "./bank";
import type { DayIndex } from "./days";
import { measureEnergy, type Energy } from "./energy";
import { mainsOf, type Mains } from "./inverters";

/** One kind of day, worked out by itself. */
export interface Day {
  index: DayIndex;
  /** Null where there is only one kind of day. */
  name: string | null;
  energy: Energy;
  bank: Bank;
  charging: Charging;
}

export interface Days {
  /** One, or two in the order of `system.dayNames`. */
  days: Day[];
  /** The one that needs the larger bank. On a tie, the first. */
  decidingDay: Day;
  /** The one on which the bank lasts shorter. Heavy loads can make it the other. */
  shorterDay: Day;
}

export function measureDays(
  plan: Plan,
  mains: Mains = mainsOf(plan.loads),
): Days {
  const { voltage, dayNames } = plan.system;
  const sized = measureEnergy(plan, mains).map((energy) => ({
    energy,
    bank: sizeBank(plan, energy),
  }));
  // One bank serves both days.
  const plannedAh = Math.max(...sized.map(({ bank }) => bank.plannedAh));
  const days = sized.map(({ energy, bank: own }, position): Day => {
    const index = position as DayIndex;
    const bank = { ...own, ...plannedOf(own.demand, plannedAh) };
    const sources = sourcesOf(plan.chargers, voltage, index);
    const charging = measureCharging(sources, bank);
    return { index, name: dayNames?.[index] ?? null, energy, bank, charging };
  });
  const decidingDay = days.reduce((first, day) =>
    day.bank.recommendedAh > first.bank.recommendedAh ? day : first,
  );
  const lasts = ({ bank }: Day): number => bank.plannedDays ?? Infinity;
  const shorterDay = days.find((day) => lasts(day) < lasts(decidingDay));
  return { days, decidingDay, shorterDay: shorterDay ?? decidingDay };
}
