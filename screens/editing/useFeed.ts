import { useState } from "react";
import type { Fields } from "components/form/useForm";
import { lengthOnFeed, type Plan } from "sizing";

export interface Place {
  feed: string;
  lengthOneWayM: number | null;
}

export interface DraftFeed {
  /** Where the row hangs. A feed that does not suit it counts as the bus. */
  value: string;
  /** Set while its length is more than was given. */
  grown?: { fromM: number; toM: number };
  choose(feed: string): void;
}

/**
 * A length on the feed that the row is stored on grows towards the battery, and going back restores it.
 * Any other was measured for wherever the row ends up, and stays as typed.
 */
export function useFeed(
  plan: Plan,
  { values, set, isValid }: Fields<Place>,
  feed: string,
  storedFeed: string | undefined,
): DraftFeed {
  const now = { feed, lengthOneWayM: values.lengthOneWayM };
  const [seen, see] = useState({ ...now, given: now });
  const { given } = seen;

  const isRetyped = now.lengthOneWayM !== seen.lengthOneWayM;
  const movedM =
    feed !== seen.feed ? lengthOnFeed(plan, given, feed) : undefined;
  // A fix brings the grown length with its feed.
  if (isRetyped)
    see({ ...now, given: now.lengthOneWayM === movedM ? given : now });
  else if (movedM !== undefined) {
    const follows =
      isValid("lengthOneWayM") &&
      (given.feed === storedFeed || given.lengthOneWayM !== now.lengthOneWayM);
    const lengthOneWayM = follows ? movedM : now.lengthOneWayM;
    see({ feed, lengthOneWayM, given });
    if (lengthOneWayM !== now.lengthOneWayM) set({ lengthOneWayM });
  }

  const [fromM, toM] = [given.lengthOneWayM, now.lengthOneWayM];
  return {
    value: feed,
    grown: fromM && toM && toM > fromM ? { fromM, toM } : undefined,
    choose: (chosen) => set({ feed: chosen }),
  };
}
