import { facts, type Words } from "i18n/words";
import { MAX_NAME_LENGTH } from "sizing";
import { hasFields } from "store/equal";
import type { Fault, Place } from "store/backup/faults";
import { MAX_BACKUP_BYTES } from "store/backup/readBackup";

/** A refused file can hold a text of any length. */
const shortened = (text: string): string =>
  text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH)}…` : text;

function valueText(value: unknown): string {
  if (hasFields(value)) return Array.isArray(value) ? "[…]" : "{…}";
  return typeof value === "string" ? `"${shortened(value)}"` : String(value);
}

function placeText({ t }: Words, place: Place): string {
  const { collection, number, name, systemName } = place;
  return facts(
    t(`backup.places.${collection}`, { number }),
    name && shortened(name),
    systemName && shortened(systemName),
  );
}

/** Why a file is refused, under the record that it is about. */
export function faultText(
  words: Words,
  fault: Fault,
): { title?: string; text: string } {
  const place = "place" in fault ? fault.place : undefined;
  return {
    title: place && placeText(words, place),
    text: words.t(`backup.faults.${fault.code}`, {
      megabytes: MAX_BACKUP_BYTES / 1e6,
      field: "field" in fault && fault.field,
      value: "value" in fault && valueText(fault.value),
      found: "count" in fault && fault.count,
      max: "max" in fault && fault.max,
    }),
  };
}
