import type { VesselType } from "sizing";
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

/** Lower is closer. Infinity is no match. */
function distanceOf(term: string, { shown, others }: Entry): number {
  const matches = (word: string): boolean => matchesWord(term, word);
  if (shown[0]?.startsWith(term)) return 0;
  if (shown.some(matches)) return 1;
  return others.some(matches) ? 2 : Infinity;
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
