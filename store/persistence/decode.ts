import { safeParse, type BaseIssue } from "valibot";
import { mapCollections, type Collection, type Data } from "store/data";
import { expanderOf } from "./expand";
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
export function decode(
  stored: Envelopes,
  { stopsAtFirst = false } = {},
): Decoded {
  const migrated = migrate(stored);
  const rejects = mapCollections((): Reject[] => []);
  const data = mapCollections((name) => {
    // An empty store starts without the schemas.
    if (migrated[name].records.length === 0) return [];
    const expand = expanderOf(SCHEMAS[name]);
    const ids = new Set<unknown>();
    const records: unknown[] = [];
    migrated[name].records.forEach((record, index) => {
      if (stopsAtFirst && rejects[name].length > 0) return;
      const output = expand(record);
      if (!output || ids.has(idOf(output))) {
        const { issues } = safeParse(SCHEMAS[name], record, FIRST_ISSUE_ONLY);
        rejects[name].push({ index, issue: issues?.[0] });
        return;
      }
      ids.add(idOf(output));
      records.push(output);
    });
    return records;
  });
  return { data: data as Data, rejects };
}
