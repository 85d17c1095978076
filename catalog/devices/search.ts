import { getOrCompute, type VesselType } from "sizing";
import type { Language } from "utils/languages";
import { matchesWord, termsOf } from "../terms";
import { DEVICES, type Device } from "./device";
import { NAMES } from "./names";

interface Entry {
  device: Device;
  shown: readonly string[];
  /** Its other names, and the English ones. */
  others: readonly string[];
}

const indexes = new Map<Language, readonly Entry[]>();

function indexIn(language: Language): readonly Entry[] {
  return getOrCompute(indexes, language, () =>
    DEVICES.map((device) => {
      const names = NAMES[device.id];
      const [shown, ...others] = names[language];
      return {
        device,
        shown: termsOf(shown),
        others: termsOf([...others, ...names.en].join(" ")),
      };
    }),
  );
}

/** Lower is closer. Infinity is no match. */
function distanceOf(term: string, { shown, others }: Entry): number {
  const matches = (word: string): boolean => matchesWord(term, word);
  if (shown[0]?.startsWith(term)) return 0;
  if (shown.some(matches)) return 1;
  if (others.some(matches)) return 2;
  // The end of a compound says what it is: "Küchenlicht".
  const ends = (word: string): boolean =>
    word.length > 3 && term.endsWith(word);
  return shown.some(ends) || others.some(ends) ? 3 : Infinity;
}

export function isTypicalFor(
  { onlyFor }: Device,
  vesselType: VesselType,
): boolean {
  return onlyFor?.includes(vesselType) ?? true;
}

/** Numbers, units and the little words of five languages, which say nothing by themselves. */
const FILLER = /^([\d.]+|.|d[eu]|del|a[cmu]|o[np]|mit|met|con|with|avec)$/;

/** Two letters start too many words, unless they are all that was typed. */
const tellsApart = (term: string, { shown, others }: Entry): boolean =>
  !FILLER.test(term) &&
  (term.length > 2 || [...shown, ...others].includes(term));

function matchOf(
  terms: readonly string[],
  entry: Entry,
): { words: number; distance: number } | null {
  const matched = terms.filter((term) => distanceOf(term, entry) < Infinity);
  const isWhole = matched.length === terms.length;
  const telling = isWhole
    ? terms
    : matched.filter((term) => tellsApart(term, entry));
  if (!isWhole && telling.length === 0) return null;
  const distances = telling.map((term) => distanceOf(term, entry));
  return { words: telling.length, distance: Math.max(0, ...distances) };
}

/** Those that match the most words, and all for an empty query. Those for this kind of system come first, then the closest. */
export function searchDevices(
  query: string,
  language: Language,
  vesselType: VesselType,
): Device[] {
  const terms = termsOf(query);
  if (terms.length === 0 && query.trim() !== "") return [];
  const matches = indexIn(language).flatMap((entry) => {
    const { device } = entry;
    const match = matchOf(terms, entry);
    const foreign = Number(!isTypicalFor(device, vesselType));
    return match ? { ...match, device, foreign } : [];
  });
  const most = Math.max(...matches.map(({ words }) => words));
  return matches
    .filter(({ words }) => words === most)
    .sort((a, b) => a.foreign - b.foreign || a.distance - b.distance)
    .map(({ device }) => device);
}

/** True of "fri" for the fridge. "Galley fridge" says more, and so is a name of the user's own. */
export function isSearchFor(
  text: string,
  device: Device,
  language: Language,
): boolean {
  const entry = indexIn(language).find((each) => each.device.id === device.id);
  if (!entry) return false;
  const words = [...entry.shown, ...entry.others];
  const terms = termsOf(text);
  return (
    terms.length > 0 &&
    terms.every((term) => words.some((word) => matchesWord(term, word)))
  );
}
