import {
  COLLECTIONS,
  mapCollections,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
  type RowCollection,
} from "store/data";
import { hasFields } from "store/equal";
import { decode } from "./decode";
import { envelopeIn, FORMAT_VERSION, type Envelope } from "./format";
import type { Texts } from "./ledger";

/** What the stored texts hold. */
export interface Snapshot {
  data: Data;
  /** Keys that are lost, or that hold something which `data` lacks. Writing one would hide that. */
  atRisk: Set<Collection>;
  /** What those keys hold beyond `data`. */
  unreadable: Map<Collection, string>;
  /** Keys holding rows of a system that was deleted or never finished. */
  toSweep: Set<Collection>;
}

/** What is known beside the collections' own texts. */
export interface Doubts {
  /** A change may have been cut off, and cannot be taken back. */
  hasBrokenJournal: boolean;
  hasRowsSetAside: boolean;
}

const EMPTY: Envelope = { version: FORMAT_VERSION, records: [] };

const systemIdOf = (row: unknown): unknown =>
  hasFields(row) ? row.systemId : undefined;

/** Format 1 wrote a row key only with its first row, so there an absent one says nothing. */
const expects = (
  { version, without }: Envelope,
  name: RowCollection,
): boolean =>
  version > 1 && !(Array.isArray(without) && without.includes(name));

/** Null where a newer version has written. */
export function snapshotOf(texts: Texts, doubts: Doubts): Snapshot | null {
  const found = mapCollections((name) => envelopeIn(texts[name]));
  if (Object.values(found).includes("newer")) return null;
  const stored = mapCollections((name) =>
    typeof found[name] === "string" ? EMPTY : found[name],
  );
  const { data, rejects } = decode(stored);

  const leftOut = mapCollections((name) =>
    rejects[name].map(({ index }) => stored[name].records[index]),
  );
  const systemIds = new Set<unknown>(data.systems.map(({ id }) => id));
  const isOwned = (row: unknown): boolean => systemIds.has(systemIdOf(row));
  const knowsAllSystems =
    stored.systems !== EMPTY && rejects.systems.length === 0;
  const atRisk = new Set<Collection>();
  const toSweep = new Set<Collection>();
  const affected = new Set<unknown>();
  // Format 1 set rows aside without recording whose they were.
  let affectsAll =
    doubts.hasBrokenJournal ||
    (doubts.hasRowsSetAside && stored.systems.version === 1);
  if (affectsAll) atRisk.add("systems");

  for (const name of ROW_COLLECTIONS) {
    const isLost =
      found[name] === "absent" &&
      systemIds.size > 0 &&
      expects(stored.systems, name);
    if (isLost) atRisk.add(name);
    // A bad row that names no known system could be anyone's.
    if (isLost || found[name] === "broken" || !leftOut[name].every(isOwned))
      affectsAll = true;
    for (const row of leftOut[name]) affected.add(systemIdOf(row));

    const rows: readonly unknown[] = data[name];
    if (rows.every(isOwned)) continue;
    Object.assign(data, { [name]: rows.filter(isOwned) });
    // An orphan is rubbish only if every system was read. Otherwise its system may be the unreadable one.
    if (knowsAllSystems) toSweep.add(name);
    else {
      const bad = new Set(leftOut[name]);
      leftOut[name] = stored[name].records.filter(
        (row) => bad.has(row) || !isOwned(row),
      );
      atRisk.add("systems");
    }
  }

  const unreadable = new Map<Collection, string>();
  for (const name of COLLECTIONS) {
    const records = leftOut[name];
    if (found[name] === "broken") unreadable.set(name, texts[name] ?? "");
    if (records.length > 0)
      unreadable.set(name, JSON.stringify({ ...stored[name], records }));
    if (unreadable.has(name)) atRisk.add(name);
  }

  const systems = data.systems.map((system) =>
    affectsAll || affected.has(system.id)
      ? { ...system, incomplete: true }
      : system,
  );
  return { data: { ...data, systems }, atRisk, unreadable, toSweep };
}
