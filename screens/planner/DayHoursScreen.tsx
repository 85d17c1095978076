export function DayHoursScreen(): null {
  return null;
}
