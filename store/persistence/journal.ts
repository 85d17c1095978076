import { safeParse } from "valibot";
import { COLLECTIONS, type Collection, type Data } from "store/data";
import { hasFields, holdSame } from "store/equal";
import { groupBy } from "sizing";
import { compactText } from "./compact";
import { envelopeIn, FORMAT_VERSION, isNewer, parseJson } from "./format";
import { JOURNAL } from "./journalSchema";
import type { Texts, Write } from "./ledger";

/** The system that a record is or belongs to. The settings have none. */
const ownerOf = (record: unknown): string =>
  hasFields(record) ? String(record.systemId ?? record.id ?? "") : "";

/** The systems whose records differ between two states of a collection. */
export function touchedOwners(
  before: readonly object[],
  after: readonly object[],
): string[] {
  if (before === after) return [];
  const [was, is] = [groupBy(before, ownerOf), groupBy(after, ownerOf)];
  return [...new Set([...was.keys(), ...is.keys()])].filter(
    (owner) => !holdSame(was.get(owner) ?? [], is.get(owner) ?? []),
  );
}

/** What it takes to get from `after` back to `before`. Its size follows the change, not the store. */
export function journalText(before: Data, after: Data): string {
  const entries = COLLECTIONS.flatMap((collection: Collection) => {
    const owners = touchedOwners(before[collection], after[collection]);
    if (owners.length === 0) return [];
    const touched = new Set(owners);
    const old = before[collection].flatMap((record, place) =>
      touched.has(ownerOf(record))
        ? [[place, parseJson(compactText(collection, record))]]
        : [],
    );
    return [{ collection, owners, old }];
  });
  return JSON.stringify({ version: FORMAT_VERSION, entries });
}

/** The writes that take back a change that was cut off. They are right for a key whether or not it was written. */
export function rollbackIn(
  texts: Texts,
): Write[] | "none" | "broken" | "newer" {
  if (!texts.journal?.trim()) return "none";
  const found = parseJson(texts.journal);
  if (hasFields(found) && isNewer(found.version)) return "newer";
  const journal = safeParse(JOURNAL, found);
  if (!journal.success) return "broken";

  return journal.output.entries.flatMap(({ collection, owners, old }) => {
    const envelope = envelopeIn(texts[collection]);
    // A key that is absent, or still in an older format, was not reached.
    if (typeof envelope === "string" || envelope.version !== FORMAT_VERSION)
      return [];
    const touched = new Set(owners);
    const records = envelope.records.filter(
      (record) => !touched.has(ownerOf(record)),
    );
    for (const [place, record] of old) records.splice(place, 0, record);
    const { version, without } = envelope;
    return [[collection, JSON.stringify({ version, without, records })]];
  });
}
