import {
  array,
  number,
  object,
  picklist,
  safeParse,
  string,
  tuple,
  unknown,
} from "valibot";
import { groupBy } from "sizing";
import { COLLECTIONS, type Collection, type Data } from "store/data";
import { fieldsOf, hasFields, holdSame, withoutCommonEnds } from "store/equal";
import { compactText } from "./compact";
import { envelopeIn, FORMAT_VERSION, isNewer, parseJson } from "./format";
import type { Texts, Write } from "./keyWriter";

/** The system that a record is or belongs to. The settings have none. */
const systemOf = (record: unknown): string =>
  hasFields(record) ? String(record.systemId ?? record.id ?? "") : "";

/** The ids of the systems whose records differ between two states of a collection. */
export function touchedSystems(
  before: readonly object[],
  after: readonly object[],
): string[] {
  if (before === after) return [];
  const [old, fresh] = withoutCommonEnds(before, after);
  const [was, is] = [groupBy(old, systemOf), groupBy(fresh, systemOf)];
  return [...new Set([...was.keys(), ...is.keys()])].filter(
    (id) => !holdSame(was.get(id) ?? [], is.get(id) ?? []),
  );
}

/** For each key that a change writes: the systems it touches there, and their old records with their places. */
export function journalText(before: Data, after: Data): string {
  const entries = COLLECTIONS.flatMap((collection: Collection) => {
    const owners = touchedSystems(before[collection], after[collection]);
    if (owners.length === 0) return [];
    const touched = new Set(owners);
    const old = before[collection].flatMap((record, place) =>
      touched.has(systemOf(record))
        ? [[place, parseJson(compactText(collection, record))]]
        : [],
    );
    return [{ collection, owners, old }];
  });
  return JSON.stringify({ version: FORMAT_VERSION, entries });
}

/** The writes that revert a change that was cut off. They are right for a key whether or not it was written. */
export function revertsIn(texts: Texts): Write[] | "none" | "broken" | "newer" {
  if (!texts.journal?.trim()) return "none";
  const found = parseJson(texts.journal);
  if (isNewer(fieldsOf(found).version)) return "newer";
  const entry = object({
    collection: picklist(COLLECTIONS),
    owners: array(string()),
    old: array(tuple([number(), unknown()])),
  });
  const journal = safeParse(
    object({ version: picklist([2, FORMAT_VERSION]), entries: array(entry) }),
    found,
  );
  if (!journal.success) return "broken";

  const { version, entries } = journal.output;
  return entries.flatMap(({ collection, owners, old }) => {
    const envelope = envelopeIn(texts[collection]);
    // A key that is absent, or in an older format than the journal, was not reached.
    if (typeof envelope === "string" || envelope.version !== version) return [];
    const touched = new Set(owners);
    const records = envelope.records.filter(
      (record) => !touched.has(systemOf(record)),
    );
    for (const [place, record] of old) records.splice(place, 0, record);
    return [[collection, JSON.stringify({ ...envelope, records })]];
  });
}
