/** Only a browser can be reloaded. */
export function useReloadGuard(_isDirty: boolean): void {}
