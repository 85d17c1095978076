import type { VesselType } from "sizing";
import type { Language } from "utils/languages";
import { termsOf } from "../terms";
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
  const index =
    indexes.get(language) ??
    DEVICES.map((device) => {
      const names = NAMES[device.id];
      const [shown, ...others] = names[language];
      return {
        device,
        shown: termsOf(shown),
        others: termsOf([...others, ...names.en].join(" ")),
      };
    });
  indexes.set(language, index);
  return index;
}

/** German and Dutch join their words, so "pumpe" must find "Wasserpumpe". Fewer letters would match anywhere. */
const LEAST_INSIDE_A_WORD = 4;

/** Lower is closer. Infinity is no match. */
function distanceOf(term: string, { shown, others }: Entry): number {
  const begins = (word: string): boolean => word.startsWith(term);
  const holds = (word: string): boolean =>
    term.length >= LEAST_INSIDE_A_WORD && word.includes(term);
  if (shown.slice(0, 1).some(begins)) return 0;
  if (shown.some(begins) || shown.some(holds)) return 1;
  return others.some(begins) || others.some(holds) ? 2 : Infinity;
}

export function isTypicalFor(
  { onlyFor }: Device,
  vesselType: VesselType,
): boolean {
  return onlyFor?.includes(vesselType) ?? true;
}

/** Those that match every word, and all for an empty query. Those for this kind of system come first, then the closest. */
export function searchDevices(
  query: string,
  language: Language,
  vesselType: VesselType,
): Device[] {
  const terms = termsOf(query);
  if (terms.length === 0 && query.trim() !== "") return [];
  return indexIn(language)
    .map((entry) => ({
      device: entry.device,
      foreign: Number(!isTypicalFor(entry.device, vesselType)),
      distance: Math.max(0, ...terms.map((term) => distanceOf(term, entry))),
    }))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.foreign - b.foreign || a.distance - b.distance)
    .map(({ device }) => device);
}
