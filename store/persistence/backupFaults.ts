import { getDotPath } from "valibot";
import type { Collection } from "store/data";
import { hasFields, type Fields } from "store/equal";
import type { Limit } from "store/rules";
import { BACKUP_MARK } from "./backup";
import type { Reject } from "./decode";
import type { Envelopes } from "./migrations";

/** Which record of a file, as far as it can be told. */
export interface Place {
  collection: Collection;
  /** From 1. */
  number: number;
  name?: string;
  systemName?: string;
}

export type Fault =
  | {
      code:
        | "unreadable"
        | "tooLarge"
        | "empty"
        | "pdf"
        | "encoding"
        | "cutOff"
        | "otherFile"
        | "otherJson"
        | "newer"
        | "exceedsStore";
    }
  | { code: "missing"; field: string; place?: Place }
  | { code: "badValue"; field: string; value: unknown; place?: Place }
  | { code: "notARecord" | "repeated" | "noSystem"; place: Place }
  | { code: Limit; count: number; max: number; place: Place };

export function whyNotJson(text: string): Fault {
  if (text === "") return { code: "empty" };
  if (text.startsWith("%PDF")) return { code: "pdf" };
  // UTF-16, read as UTF-8.
  if (text.includes([...BACKUP_MARK].join("\0"))) return { code: "encoding" };
  return { code: text.startsWith("{") ? "cutOff" : "otherFile" };
}

export const faultIn = (field: string, value: unknown, place?: Place): Fault =>
  value === undefined
    ? { code: "missing", field, place }
    : { code: "badValue", field, value, place };

export function placeOf(
  stored: Envelopes,
  collection: Collection,
  index: number,
): Place {
  const fieldsOf = (record: unknown): Fields =>
    hasFields(record) ? record : {};
  const nameOf = (record: unknown): string | undefined => {
    const { name } = fieldsOf(record);
    return typeof name === "string" ? name : undefined;
  };
  const record = stored[collection].records[index];
  const { systemId } = fieldsOf(record);
  const system = stored.systems.records.find(
    (each) => systemId !== undefined && fieldsOf(each).id === systemId,
  );
  return {
    collection,
    number: index + 1,
    name: nameOf(record),
    systemName: nameOf(system),
  };
}

export function faultOf({ issue }: Reject, place: Place): Fault {
  if (!issue) return { code: "repeated", place };
  const field = getDotPath(issue);
  return field
    ? faultIn(field, issue.input, place)
    : { code: "notARecord", place };
}
