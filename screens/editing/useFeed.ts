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
 * A length belongs to the feed that it was given on. Towards the battery it grows, and going back restores it.
 * A new row hangs nowhere yet, so its length moves only once the user chooses a feed.
 */
export function useFeed(
  plan: Plan,
  { values, set, isValid }: Fields<Place>,
  feed: string,
  isNew: boolean,
): DraftFeed {
  const now = { feed, lengthOneWayM: values.lengthOneWayM };
  const [seen, see] = useState({ ...now, given: now });
  const [moves, setMoves] = useState(!isNew);
  const { given } = seen;

  if (now.lengthOneWayM !== seen.lengthOneWayM) see({ ...now, given: now });
  else if (feed !== seen.feed) {
    const follows = moves && isValid("lengthOneWayM");
    const moved = follows
      ? { feed, lengthOneWayM: lengthOnFeed(plan, given, feed) }
      : now;
    see({ ...moved, given: follows ? given : now });
    if (moved.lengthOneWayM !== now.lengthOneWayM)
      set({ lengthOneWayM: moved.lengthOneWayM });
  }

  const [fromM, toM] = [given.lengthOneWayM, now.lengthOneWayM];
  return {
    value: feed,
    grown: fromM && toM && toM > fromM ? { fromM, toM } : undefined,
    choose(chosen) {
      setMoves(true);
      set({ feed: chosen });
    },
  };
}
