import { familyOfBody, getOrCompute, VOLTAGES, type Component } from "sizing";
import { termsOf } from "./terms";
import {
  COMMON_WORDS,
  DESCRIBED_BY,
  FILLERS,
  KIND_WORDS,
  UNITS,
  type Kind,
} from "./tradeWords";

const SPELLINGS: [RegExp, string][] = [
  [/\b00\b/g, "2 0"],
  [/\b(?:awg|gauge|calibre) ?(\d+)\b/g, "$1 awg"],
  [/\bbatter\w+ (?:to|zu|a) batter\w+/g, "b2b"],
  ...Object.entries(UNITS).map(([unit, spelt]): [RegExp, string] => [
    new RegExp(`\\b([\\d.]+) ?(?:${spelt})(?![a-z])`, "g"),
    `$1${unit} `,
  ]),
];
const COMMON = termsOf(COMMON_WORDS);
const FILLER_WORDS = termsOf(FILLERS);

/** A number and its unit make one word: "15 amp fuse" gives "15a", "fuse". */
function wordsOf(text: string): string[] {
  return SPELLINGS.reduce(
    (spelt, [from, to]) => spelt.replace(from, to),
    termsOf(text).join(" "),
  )
    .split(" ")
    .filter(Boolean);
}

const THICK_FROM_MM2 = 10;

function kindsOf(component: Component): Kind[] {
  const { category, chemistry, chargerType, family, note, areaMm2 } = component;
  // A MINI fuse fits no other blade's holder, and is still a blade fuse.
  const body = family?.startsWith("MINI") ? "blade" : familyOfBody(family);
  return [
    category,
    (areaMm2 ?? 0) >= THICK_FROM_MM2 && "thickWire",
    component.name.endsWith("black") && "black",
    chemistry,
    chemistry && chemistry !== "lifepo4" && "lead",
    chargerType,
    body && (body.startsWith("blade") ? "blade" : "boltDown"),
    body,
    (note === "thirtyAmpCircuits" || note === "megaPositions") && "fuseBlock",
  ].filter((kind): kind is Kind => Boolean(kind && kind in KIND_WORDS));
}

/** A charging battery stands at up to 1.2 times its nominal voltage. */
const CHARGING_SHARE = 1.2;

/** The systems that it is for. A 12.8 V battery is asked for as a 12 V one. */
function voltagesOf(component: Component): readonly number[] {
  const { systemVoltages, voltage, maxVoltageDc = Infinity } = component;
  if (systemVoltages) return systemVoltages;
  return voltage
    ? VOLTAGES.filter((nominal) => nominal <= voltage).slice(-1)
    : VOLTAGES.filter((nominal) => nominal * CHARGING_SHARE <= maxVoltageDc);
}

interface Entry {
  /** What it is. */
  kinds: string[];
  /** Its maker, name and figures. */
  own: string[];
  /** Those, and the words that describe it, which count only beside a word for what it is. */
  all: string[];
}

const kindWords = new Map<Kind, string[]>();
const wordsFor = (kind: Kind): string[] =>
  getOrCompute(kindWords, kind, () => termsOf(KIND_WORDS[kind]));
const ANY_KIND = (Object.keys(KIND_WORDS) as Kind[]).flatMap(wordsFor);

function entryOf(component: Component): Entry {
  const { maker, name, partNumber = "", ratingA, capacityAh } = component;
  const kinds = kindsOf(component);
  const named = wordsOf(`${maker} ${name}`);
  const about = kinds.flatMap((kind) => DESCRIBED_BY[kind] ?? []);
  // A 100 Ah battery is also asked for as a "100 amp" one.
  const amps = ratingA ?? capacityAh;
  const called = kinds.flatMap(wordsFor);
  const own = [
    ...named.filter((word) => !ANY_KIND.includes(word)),
    ...wordsOf(partNumber),
    ...(amps ? [`${amps}a`] : []),
    ...voltagesOf(component).map((volts) => `${volts}v`),
  ];
  const describing = [
    ...named,
    ...about.flatMap((each) => each.kinds.flatMap(wordsFor)),
    ...wordsOf(about.map((each) => each.words).join(" ")),
    ...COMMON,
  ];
  return {
    kinds: called,
    own,
    all: [...new Set([...called, ...own, ...describing])],
  };
}

const entries = new WeakMap<Component, Entry>();

/** Plural and feminine endings, which also join the parts of a German or Dutch compound. */
const ENDINGS = ["", "s", "e", "a", "n", "x", "es", "en", "er", "as"];
const LEAST_PART_LENGTH = 3;
/** Shorter words start too many others: "born" is not the start of "bornera". */
const LEAST_HEAD_LENGTH = 5;
const MOST_PARTS = 4;

/** Each way to read a term as a row of these words. The last may be half typed. */
function readingsOf(term: string, words: string[], most: number): string[][] {
  return words.flatMap((word) => {
    if (word.startsWith(term)) return [[word]];
    if (word.length < LEAST_PART_LENGTH || !term.startsWith(word)) return [];
    return ENDINGS.flatMap((ending) => {
      if (!term.startsWith(ending, word.length)) return [];
      const rest = term.slice(word.length + ending.length);
      if (rest.length < LEAST_PART_LENGTH)
        // The first letters of a next part say nothing yet.
        return rest === "" || word.length >= LEAST_HEAD_LENGTH ? [[word]] : [];
      return most > 1
        ? readingsOf(rest, words, most - 1).map((parts) => [word, ...parts])
        : [];
    });
  });
}

/** A number matches whole, so that "5 A" finds neither 15 A nor 50 A. The last one may still be half typed. */
function isNumberOf(term: string, word: string, isLast: boolean): boolean {
  if (/[a-z]/.test(term)) return word === term;
  return isLast ? word.startsWith(term) : parseFloat(word) === Number(term);
}

/** How many of the terms say what it is, and how many are its own. */
interface Hit {
  ofKind: number;
  ofOwn: number;
}

function hitOn(terms: string[], { kinds, own, all }: Entry): Hit | null {
  const readings = terms.map((term, index) =>
    /^\d/.test(term)
      ? all
          .filter((word) => isNumberOf(term, word, index === terms.length - 1))
          .map((word) => [word])
      : readingsOf(term, all, MOST_PARTS),
  );
  if (readings.some((ways) => ways.length === 0)) return null;
  const countIn = (list: string[]): number =>
    readings.filter((ways) => ways.flat().some((word) => list.includes(word)))
      .length;
  const [ofKind, ofOwn] = [countIn(kinds), countIn(own)];
  return ofKind > 0 || ofOwn === terms.length ? { ofKind, ofOwn } : null;
}

/** Those that match every word of the query, in any of the app's languages. The closest come first. */
export function searchComponents(
  components: readonly Component[],
  query: string,
): Component[] {
  if (query.trim() === "") return [...components];
  const words = wordsOf(query);
  if (words.length === 0) return [];
  const telling = words.filter((word) => !FILLER_WORDS.includes(word));
  const terms = telling.length > 0 ? telling : words;
  const hits = components.flatMap((component) => {
    const entry = getOrCompute(entries, component, () => entryOf(component));
    const hit = hitOn(terms, entry);
    return hit ? [{ component, ...hit }] : [];
  });
  // "Mains charger" names one kind with both words, so the other chargers are not meant.
  const most = Math.max(...hits.map(({ ofKind }) => ofKind));
  return hits
    .filter(({ ofKind }) => ofKind === most)
    .sort((a, b) => b.ofOwn - a.ofOwn)
    .map(({ component }) => component);
}
