import type { PickedFile } from "files/pickFile";
import { groupBy } from "sizing";
import {
  COLLECTIONS,
  mapCollections,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
} from "store/data";
import { fieldsOf, hasFields, type Fields } from "store/equal";
import { decode } from "store/persistence/decode";
import {
  encode,
  isKnownVersion,
  isNewer,
  parseJson,
} from "store/persistence/format";
import { MAX_VALUE_BYTES } from "store/persistence/keySize";
import type { Envelopes } from "store/persistence/migrations";
import { plansIn } from "store/plans";
import { hasCircle, LIMITS, MOST_STORED, type Counts } from "store/rules";
import { BACKUP_MARK } from "./backupText";
import {
  faultIn,
  faultOf,
  placeOf,
  textOf,
  whyNotJson,
  type Fault,
  type Place,
} from "./faults";

export const MAX_BACKUP_BYTES = 8_000_000;
/** No record takes less than 70 bytes of its key. */
const MAX_RECORDS = MAX_VALUE_BYTES / 70;
/** Several times what a full store holds. They are counted first, since parsing takes memory for each, however empty. */
const MAX_OBJECTS = 500_000;

export type Reading =
  { data: Data; savedAt: Date | null; fault?: undefined } | { fault: Fault };

function hasTooManyObjects(text: string): boolean {
  const brackets = /[{[]/g;
  let count = 0;
  while (count <= MAX_OBJECTS && brackets.test(text)) count++;
  return count > MAX_OBJECTS;
}

/** Comes before any record is checked, so that an oversize file is refused at once. */
function faultInCounts(stored: Envelopes): Fault | undefined {
  if (COLLECTIONS.some((name) => stored[name].records.length > MAX_RECORDS))
    return { code: "exceedsStore" };
  const bySystem = mapCollections((name) =>
    groupBy(
      stored[name].records,
      (row) => textOf(fieldsOf(row).systemId) ?? "",
    ),
  );
  for (const [index, system] of stored.systems.records.entries()) {
    const { id, blocks } = fieldsOf(system);
    const rows = (name: Collection): number =>
      (typeof id === "string" && bySystem[name].get(id)?.length) || 0;
    const counts: Counts = {
      tooManyLoads: rows("loads"),
      tooManyBlocks: Array.isArray(blocks) ? blocks.length : 0,
      tooManyChargers: rows("chargers"),
      tooManyBatteries: rows("batteries"),
    };
    const code = LIMITS.find((limit) => counts[limit] > MOST_STORED[limit]);
    if (!code) continue;
    const place = placeOf(stored, "systems", index);
    return { code, count: counts[code], max: MOST_STORED[code], place };
  }
  return undefined;
}

/** Results are looked up by id, and a feed is an id or one of two words. */
const isUsableId = (id: string): boolean =>
  /^[\w-]{1,64}$/.test(id) && !(id in {}) && id !== "bus" && id !== "battery";

/** What no single record shows. Every record is good by now, so places in `data` are those in the file. */
function faultAcross(data: Data, stored: Envelopes): Fault | undefined {
  const plans = [...plansIn(data).values()];
  const idsBySystem = new Map(data.systems.map(({ id }) => [id, new Set()]));
  for (const name of ["systems", ...ROW_COLLECTIONS] as const) {
    for (const [index, record] of data[name].entries()) {
      const place = (): Place => placeOf(stored, name, index);
      const ids = idsBySystem.get(
        "blocks" in record ? record.id : record.systemId,
      );
      if (!ids) return { code: "noSystem", place: place() };
      const blocks = "blocks" in record ? record.blocks : [];
      for (const { id } of [record, ...blocks]) {
        if (!isUsableId(id)) return faultIn("id", id, place());
        if (ids.has(id)) return { code: "repeated", place: place() };
        ids.add(id);
      }
    }
  }
  const index = plans.findIndex(hasCircle);
  return index < 0
    ? undefined
    : { code: "feedsInCircle", place: placeOf(stored, "systems", index) };
}

function fitsAnEmptyStore(data: Data): boolean {
  try {
    for (const name of COLLECTIONS) encode(name, data[name], data[name]);
    return true;
  } catch {
    return false;
  }
}

function readFields(file: Fields): Reading {
  const { version, savedAt } = file;
  if (isNewer(version)) return { fault: { code: "newer" } };
  if (!isKnownVersion(version)) return { fault: faultIn("version", version) };
  const unlisted = COLLECTIONS.find((name) => !Array.isArray(file[name]));
  if (unlisted) return { fault: faultIn(unlisted, file[unlisted]) };

  const stored = mapCollections((name) => ({
    version,
    records: file[name] as unknown[],
  }));
  const tooMany = faultInCounts(stored);
  if (tooMany) return { fault: tooMany };
  const { data, rejects } = decode(stored);
  for (const name of COLLECTIONS) {
    const [reject] = rejects[name];
    if (reject)
      return { fault: faultOf(reject, placeOf(stored, name, reject.index)) };
  }
  const fault = faultAcross(data, stored);
  if (fault) return { fault };
  if (!fitsAnEmptyStore(data)) return { fault: { code: "exceedsStore" } };

  const time = typeof savedAt === "string" ? Date.parse(savedAt) : NaN;
  return { data, savedAt: Number.isNaN(time) ? null : new Date(time) };
}

/** All of a backup, or the first reason to refuse it. It goes by the content, never by the name. */
export function readBackupText(whole: string): Reading {
  if (whole.length > MAX_BACKUP_BYTES) return { fault: { code: "tooLarge" } };
  // This also drops a byte-order mark.
  const text = whole.trim();
  if (hasTooManyObjects(text))
    return {
      fault: {
        code: text.includes(BACKUP_MARK) ? "exceedsStore" : "otherFile",
      },
    };
  const file = parseJson(text);
  if (file === undefined) return { fault: whyNotJson(text) };
  if (!hasFields(file) || file.app !== BACKUP_MARK)
    return { fault: { code: "otherJson" } };
  if (text.includes("\ufffd")) return { fault: { code: "encoding" } };
  return readFields(file);
}

export async function readBackup(file: PickedFile): Promise<Reading> {
  if ((file.size ?? 0) > MAX_BACKUP_BYTES)
    return { fault: { code: "tooLarge" } };
  const text = await file.text().catch(() => null);
  return text === null
    ? { fault: { code: "unreadable" } }
    : readBackupText(text);
}
