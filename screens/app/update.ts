/** A phone's app is updated by its store. */
export const updateApp: (() => Promise<void>) | null = null;

export function useHasUpdate(): boolean {
  return false;
}
