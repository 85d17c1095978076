/** The words and numbers of a text, without case and accents. "2,5mm²" gives "2.5", "mm2", and "3,000 W" gives "3000", "w". */
export function termsOf(text: string): string[] {
  const folded = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ß/g, "ss")
    .replace(/([1-9])[,.](\d{3})(?!\d)/g, "$1$2")
    .replace(/(\d),(\d)/g, "$1.$2");
  return folded.match(/\d+(\.\d+)?|\p{L}[\p{L}\d]*/gu) ?? [];
}

/** Fewer letters would match almost anywhere. */
const LEAST_LETTERS = 4;
const PLURAL_ENDING = /^(e?s|e?n|e|x)$/;

/** By its start, as its plural, or inside it: German and Dutch join their words, so "pumpe" must find "Wasserpumpe". */
export function matchesWord(term: string, word: string): boolean {
  if (word.startsWith(term)) return true;
  if (Math.min(term.length, word.length) < LEAST_LETTERS) return false;
  return (
    word.includes(term) ||
    (term.startsWith(word) && PLURAL_ENDING.test(term.slice(word.length)))
  );
}
