import { getDotPath } from "valibot";
import type { Collection } from "store/data";
import { fieldsOf } from "store/equal";
import type { Limit } from "store/rules";
import type { Reject } from "store/persistence/decode";
import type { Envelopes } from "store/persistence/migrations";
import { BACKUP_MARK } from "./backupText";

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
        | "storeUnreadable"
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
  | {
      code:
        | "notARecord"
        | "repeated"
        | "noSystem"
        | "feedsInCircle"
        | "notOnePanel";
      place: Place;
    }
  | { code: Limit; count: number; max: number; place: Place };

/** An RTF letter opens with a brace too, but not with a quoted key. */
const OPENS_AN_OBJECT = /^\{\s*("|$)/;

export function whyNotJson(text: string): Fault {
  if (text === "") return { code: "empty" };
  if (text.startsWith("%PDF")) return { code: "pdf" };
  // UTF-16, read as UTF-8.
  if (text.includes([...BACKUP_MARK].join("\0"))) return { code: "encoding" };
  return { code: OPENS_AN_OBJECT.test(text) ? "cutOff" : "otherFile" };
}

export const faultIn = (field: string, value: unknown, place?: Place): Fault =>
  value === undefined
    ? { code: "missing", field, place }
    : { code: "badValue", field, value, place };

export const textOf = (value: unknown): string | undefined =>
  typeof value === "string" ? value : undefined;

export function placeOf(
  stored: Envelopes,
  collection: Collection,
  index: number,
): Place {
  const record = stored[collection].records[index];
  const { systemId } = fieldsOf(record);
  const system = stored.systems.records.find(
    (each) => systemId !== undefined && fieldsOf(each).id === systemId,
  );
  return {
    collection,
    number: index + 1,
    name: textOf(fieldsOf(record).name),
    systemName: textOf(fieldsOf(system).name),
  };
}

export function faultOf({ issue }: Reject, place: Place): Fault {
  if (!issue) return { code: "repeated", place };
  const field = getDotPath(issue);
  if (field === "array" && issue.type === "check")
    return { code: "notOnePanel", place };
  return field
    ? faultIn(field, issue.input, place)
    : { code: "notARecord", place };
}
