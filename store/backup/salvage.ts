import { mapCollections, type Collection, type Data } from "store/data";
import { decode } from "store/persistence/decode";
import {
  EMPTY_ENVELOPE,
  envelopeIn,
  isKnownVersion,
  parseJson,
  type Envelope,
} from "store/persistence/format";
import type { Loss } from "store/persistence/unreadable";

/** What a record that cannot be read still tells of itself. */
export interface BrokenRecord {
  collection: Collection;
  id?: string;
  systemId?: string;
}

/** What the texts that were set aside still hold. */
export interface Salvage {
  /** The records that are whole, which are newer than any backup's. */
  data: Data;
  broken: BrokenRecord[];
  /** The collections that may have lost records without a trace. */
  cutOff: Set<Collection>;
}

const STRING_OR_BRACE = /"(?:[^"\\]|\\.)*"|[{}]/g;

/** The text of each record in a key that need not be valid JSON. The last may be unfinished. */
function recordTextsIn(text: string): string[] {
  const texts: string[] = [];
  let [depth, start] = [0, 0];
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === "{" && ++depth === 2) start = index;
    if (token === "}" && --depth === 1)
      texts.push(text.slice(start, index + 1));
  }
  return depth > 1 ? [...texts, text.slice(start)] : texts;
}

const fieldIn = (text: string, field: string): string | undefined =>
  new RegExp(`"${field}":"?([\\w-]+)[",]`).exec(text)?.[1];

function salvageText(name: Collection, text: string, found: Salvage): void {
  const whole = envelopeIn(text);
  const texts =
    typeof whole === "string"
      ? recordTextsIn(text)
      : whole.records.map((record) => JSON.stringify(record));
  const version = Number(fieldIn(text, "version"));
  const envelope: Envelope = isKnownVersion(version)
    ? { version, records: texts.map(parseJson) }
    : { ...EMPTY_ENVELOPE, records: texts.map(() => null) };
  const { data, rejects } = decode(
    mapCollections((each) => (each === name ? envelope : EMPTY_ENVELOPE)),
  );
  const broken = rejects[name].map(({ index }) => ({
    collection: name,
    id: fieldIn(texts[index] ?? "", "id"),
    systemId: fieldIn(texts[index] ?? "", "systemId"),
  }));
  found.data = { ...found.data, [name]: [...found.data[name], ...data[name]] };
  found.broken = [...found.broken, ...broken];
  if (typeof whole === "string" || broken.some(({ id }) => !id))
    found.cutOff.add(name);
}

export function salvage(losses: readonly Loss[]): Salvage {
  const found: Salvage = {
    data: mapCollections(() => []),
    broken: [],
    cutOff: new Set(),
  };
  for (const { collection, text } of losses)
    salvageText(collection, text ?? "", found);
  return found;
}
