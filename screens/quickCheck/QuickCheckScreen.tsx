export function QuickCheckScreen(): null {
  return null;
}
