/** A phone has the whole app installed, and keeps its storage. */
export function useOffline(): void {}
