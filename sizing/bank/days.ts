import type { Load } from "sizing/model/records";

/** The first or the second kind of day. */
export type DayIndex = 0 | 1;

export type DailyHours = Pick<Load, "hoursPerDay" | "otherHoursPerDay">;

export function hoursOn(row: DailyHours, day: DayIndex): number {
  return day === 1
    ? (row.otherHoursPerDay ?? row.hoursPerDay)
    : row.hoursPerDay;
}

/** Equal hours are stored once, so that they go on following each other. */
export function dailyHoursOf(firstH: number, secondH: number): DailyHours {
  return {
    hoursPerDay: firstH,
    otherHoursPerDay: secondH === firstH ? null : secondH,
  };
}
