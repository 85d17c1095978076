import type { PickedFile } from "files/pickFile";
import {
  COLLECTIONS,
  mapCollections,
  ROW_COLLECTIONS,
  type Data,
} from "store/data";
import { hasFields, type Fields } from "store/equal";
import { plansIn } from "store/plans";
import { countsIn, LIMITS, MOST_RESTORED } from "store/rules";
import { BACKUP_MARK } from "./backup";
import {
  faultIn,
  faultOf,
  placeOf,
  whyNotJson,
  type Fault,
  type Place,
} from "./backupFaults";
import { decode } from "./decode";
import { encode, isKnownVersion, isNewer, parseJson } from "./format";
import type { Envelopes } from "./migrations";

export const MAX_BACKUP_BYTES = 8_000_000;

export type Reading =
  { data: Data; savedAt: Date | null; fault?: undefined } | { fault: Fault };

/** Results are looked up by id, and a feed is an id or one of two words. */
const isUsableId = (id: string): boolean =>
  /^[\w-]{1,64}$/.test(id) && !(id in {}) && id !== "bus" && id !== "battery";

/** What no single record shows. Every record is good by now, so places in `data` are those in the file. */
function faultAcross(data: Data, stored: Envelopes): Fault | undefined {
  const plans = plansIn(data);
  const ids = new Set<string>();
  for (const name of ["systems", ...ROW_COLLECTIONS] as const) {
    for (const [index, record] of data[name].entries()) {
      const place = (): Place => placeOf(stored, name, index);
      if ("systemId" in record && !plans.has(record.systemId))
        return { code: "noSystem", place: place() };
      const blocks = "blocks" in record ? record.blocks : [];
      for (const { id } of [record, ...blocks]) {
        if (!isUsableId(id)) return faultIn("id", id, place());
        if (ids.has(id)) return { code: "repeated", place: place() };
        ids.add(id);
      }
    }
  }
  for (const [index, plan] of [...plans.values()].entries()) {
    const counts = countsIn(plan);
    const code = LIMITS.find((limit) => counts[limit] > MOST_RESTORED[limit]);
    if (!code) continue;
    const place = placeOf(stored, "systems", index);
    return { code, count: counts[code], max: MOST_RESTORED[code], place };
  }
  return undefined;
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
  const { data, rejects } = decode(stored, { stopsAtFirst: true });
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
