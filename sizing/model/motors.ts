import type { Load, System } from "./records";

export const BRIEF_MOTOR_HOURS = 0.5;

/** A windlass or a thruster stops before its wire heats up. A motor that runs longer on either kind of day is a load like any other. */
export function isBriefMotor(
  { kind, hoursPerDay, otherHoursPerDay }: Load,
  { dayNames }: System,
): boolean {
  return (
    kind === "motor" &&
    Math.max(hoursPerDay, (dayNames && otherHoursPerDay) ?? 0) <=
      BRIEF_MOTOR_HOURS
  );
}
