import { useEffect } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

interface Arrival<Value> {
  value: Value | null;
  hasFailed: boolean;
}

/** Code or texts that the first screen can do without. In a browser they are a download, which can fail. */
export interface OnDemand<Value> {
  arrival: StoreApi<Arrival<Value>>;
  /** Never rejects, and tries again after a failure. */
  load: () => Promise<void>;
}

// Not React.lazy, which remembers a failure for good and holds a fallback for 300 ms.
export function onDemand<Value>(
  request: () => Promise<Value>,
): OnDemand<Value> {
  const arrival = createStore<Arrival<Value>>(() => ({
    value: null,
    hasFailed: false,
  }));
  async function load(): Promise<void> {
    if (arrival.getState().value) return;
    try {
      arrival.setState({ value: await request(), hasFailed: false });
    } catch (error) {
      console.warn(error);
      arrival.setState({ hasFailed: true });
    }
  }
  return { arrival, load };
}

export function atHand<Value>(value: Value): OnDemand<Value> {
  const present = onDemand(async () => value);
  present.arrival.setState({ value });
  return present;
}

export function useOnDemand<Value>({
  arrival,
  load,
}: OnDemand<Value>): Arrival<Value> {
  useEffect(() => void load(), [load]);
  return useStore(arrival);
}
