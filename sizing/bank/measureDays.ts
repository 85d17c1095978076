import { sourcesOf } from "sizing/charging/chargers";
import { measureCharging, type Charging } from "sizing/charging/charging";
import type { Plan } from "sizing/model/records";
import { sizeBank, type Bank } from "./bank";
import type { DayIndex } from "./days";
import { measurePeak, measureUse, type Energy } from "./energy";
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
}

export function measureDays(
  plan: Plan,
  mains: Mains = mainsOf(plan.loads),
): Days {
  const { voltage, dayNames } = plan.system;
  const peak = measurePeak(plan.loads, mains, voltage);
  function measure(index: DayIndex): Day {
    const use = measureUse(plan.loads, mains, voltage, index);
    const energy = { ...peak, ...use };
    const bank = sizeBank(plan, energy);
    const sources = sourcesOf(plan.chargers, voltage, index);
    const charging = measureCharging(sources, bank);
    return { index, name: dayNames?.[index] ?? null, energy, bank, charging };
  }

  const first = measure(0);
  if (!dayNames) return { days: [first], decidingDay: first };
  const second = measure(1);
  const [decidingDay, other] =
    second.bank.recommendedAh > first.bank.recommendedAh
      ? [second, first]
      : [first, second];
  // One bank serves both days.
  other.bank.plannedAh = decidingDay.bank.plannedAh;
  return { days: [first, second], decidingDay };
}
