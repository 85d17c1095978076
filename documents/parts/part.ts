import { componentName, facts, partNumberText, type Words } from "i18n";
import {
  isSameSubject,
  type Component,
  type Finding,
  type Subject,
} from "sizing";
import { materialsFor, type Source } from "../source";

/** A row of the parts list. */
export interface Part {
  item: string;
  spec: string;
  /** Null for what is needed and cannot be counted yet. Its spec says why. */
  quantity: number | null;
  unit: string;
  /** The product's name and number, and then its note. */
  component: string[];
  /** The cables or devices that it is for. */
  usedFor: string[];
  /** One of those has a warning or an error, so this may not be the thing to buy. */
  hasProblem: boolean;
  isThere: boolean;
  /** What to look at on a part that is there, and may no longer do. */
  checks: string[];
}

export function productTexts(
  words: Words,
  component: Component | null,
): string[] {
  if (!component) return [];
  return [
    facts(componentName(component), partNumberText(words, component)),
    ...(component.note ? [words.t(`library.note.${component.note}`)] : []),
  ];
}

/** One piece to buy, unless the rest says otherwise. */
export function pieces(
  { t }: Words,
  item: string,
  spec: string,
  rest: Partial<Part> = {},
): Part {
  return {
    item,
    spec,
    quantity: 1,
    unit: t("documents.pieces"),
    component: [],
    usedFor: [],
    hasProblem: false,
    isThere: false,
    checks: [],
    ...rest,
  };
}

/** Counts the problems that stay once the list is bought. `alsoIf` finds those that lie elsewhere. */
export function hasProblem(
  source: Source,
  subjects: readonly Subject[],
  alsoIf?: (found: Finding) => boolean,
): boolean {
  return materialsFor(source).findings.some(
    (found) =>
      found.severity !== "note" &&
      (subjects.some((subject) => isSameSubject(subject, found.subject)) ||
        alsoIf?.(found)),
  );
}
