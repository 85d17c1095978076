import {
  COLLECTIONS,
  mapCollections,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
  type RowCollection,
} from "store/data";
import { fieldsOf } from "store/equal";
import { decode } from "./decode";
import { EMPTY_ENVELOPE, envelopeIn, type Envelope } from "./format";
import type { Texts } from "./keyWriter";

/** What the stored texts hold. */
export interface Contents {
  data: Data;
  /** Keys that are lost, or that hold something which `data` lacks. Writing one would hide that. */
  damagedKeys: Set<Collection>;
  /** What those keys hold beyond `data`. Null for a key that is missing. */
  unreadable: Map<Collection, string | null>;
  /** Keys that lag behind `data` without harm: they hold a deleted system's rows, or a system's older date. */
  staleKeys: Set<Collection>;
}

/** What the journal and the set-aside keys tell. */
export interface OtherKeys {
  /** A change may have been cut off, and cannot be taken back. */
  hasBrokenJournal: boolean;
  hasRowsSetAside: boolean;
}

/** Format 1 wrote a row key only with its first row, so there an absent one says nothing. */
const expects = (
  { version, without }: Envelope,
  name: RowCollection,
): boolean =>
  version > 1 && !(Array.isArray(without) && without.includes(name));

/** Null where a newer version has written. */
export function contentsOf(texts: Texts, others: OtherKeys): Contents | null {
  const found = mapCollections((name) => envelopeIn(texts[name]));
  if (Object.values(found).includes("newer")) return null;
  const stored = mapCollections((name) =>
    typeof found[name] === "string" ? EMPTY_ENVELOPE : found[name],
  );
  const { data, rejects } = decode(stored);

  const leftOut = mapCollections((name) =>
    rejects[name].map(({ index }) => stored[name].records[index]),
  );
  const systemIds = new Set<unknown>(data.systems.map(({ id }) => id));
  const isOwned = (row: unknown): boolean =>
    systemIds.has(fieldsOf(row).systemId);
  const knowsAllSystems =
    stored.systems !== EMPTY_ENVELOPE && rejects.systems.length === 0;
  const damagedKeys = new Set<Collection>();
  const staleKeys = new Set<Collection>();
  const unreadable: Contents["unreadable"] = new Map();
  const affected = new Set<unknown>();
  // Format 1 set rows aside without recording whose they were.
  let affectsAll =
    others.hasBrokenJournal ||
    (others.hasRowsSetAside && stored.systems.version === 1);
  if (affectsAll) damagedKeys.add("systems");

  for (const name of ROW_COLLECTIONS) {
    const isLost =
      found[name] === "absent" &&
      systemIds.size > 0 &&
      expects(stored.systems, name);
    if (isLost) unreadable.set(name, null);
    // A bad row that names no known system could be anyone's.
    if (isLost || found[name] === "broken" || !leftOut[name].every(isOwned))
      affectsAll = true;
    for (const row of leftOut[name]) affected.add(fieldsOf(row).systemId);

    const rows: readonly unknown[] = data[name];
    if (rows.every(isOwned)) continue;
    Object.assign(data, { [name]: rows.filter(isOwned) });
    // An orphan is rubbish only if every system was read. Otherwise its system may be the unreadable one.
    if (knowsAllSystems) staleKeys.add(name);
    else {
      const bad = new Set(leftOut[name]);
      leftOut[name] = stored[name].records.filter(
        (row) => bad.has(row) || !isOwned(row),
      );
      if (found.systems === "absent") unreadable.set("systems", null);
    }
  }

  for (const name of COLLECTIONS) {
    const records = leftOut[name];
    if (found[name] === "broken") unreadable.set(name, texts[name] ?? "");
    if (records.length > 0)
      unreadable.set(name, JSON.stringify({ ...stored[name], records }));
    if (unreadable.has(name)) damagedKeys.add(name);
  }

  const systems = data.systems.map((system) =>
    affectsAll || affected.has(system.id)
      ? { ...system, incomplete: true }
      : system,
  );
  return { data: { ...data, systems }, damagedKeys, unreadable, staleKeys };
}
