import type { Load, System } from "./records";

export const BRIEF_MOTOR_HOURS = 0.5;

/** On either kind of day. */
export function longestHours(
  { hoursPerDay, otherHoursPerDay }: Load,
  dayNames: System["dayNames"],
): number {
  return Math.max(hoursPerDay, (dayNames && otherHoursPerDay) ?? 0);
}

/** A windlass or a thruster stops before its wire heats up. A motor that runs longer on either kind of day is a load like any other. */
export function isBriefMotor(load: Load, { dayNames }: System): boolean {
  return (
    load.kind === "motor" && longestHours(load, dayNames) <= BRIEF_MOTOR_HOURS
  );
}
