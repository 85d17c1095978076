import { safeParse, type BaseIssue } from "valibot";
import { mapCollections, type Collection, type Data } from "store/data";
import { idOf } from "./format";
import { migrate, type Envelopes } from "./migrations";
import { SCHEMAS } from "./schemas";

/** A record that was left out. Without an issue, it repeats an id. */
export interface Reject {
  index: number;
  issue?: BaseIssue<unknown>;
}

export interface Decoded {
  data: Data;
  rejects: Record<Collection, Reject[]>;
}

const FIRST_ISSUE_ONLY = { abortEarly: true };

/** Migrates and checks a store or a backup. Unknown fields are dropped, and those left out are filled in. */
export function decode(stored: Envelopes): Decoded {
  const migrated = migrate(stored);
  const rejects = mapCollections((): Reject[] => []);
  const data = mapCollections((name) => {
    const byId = new Map<unknown, unknown>();
    migrated[name].records.forEach((record, index) => {
      const read = safeParse(SCHEMAS[name], record, FIRST_ISSUE_ONLY);
      const id = idOf(read.output);
      if (read.success && !byId.has(id)) byId.set(id, read.output);
      else rejects[name].push({ index, issue: read.issues?.[0] });
    });
    return [...byId.values()];
  });
  return { data: data as Data, rejects };
}
