export function BlockLoadsScreen(): null {
  return null;
}
