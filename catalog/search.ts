import type { Category, Component } from "sizing";

/** Without case and accents, with "2,5" as "2.5", "mm²" as "mm2" and "15A" as "15 a". */
function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d)([a-z])/g, "$1 $2");
}

/** A number matches whole, so that "5 A" finds neither 15 A nor 50 A. The last one may still be half typed. */
function has(text: string, term: string, isLast: boolean): boolean {
  if (!/^[\d.]+$/.test(term)) return text.includes(term);
  return text
    .split(/[^\d.]+/)
    .some((number) => (isLast ? number.startsWith(term) : number === term));
}

/** Every word of the query must occur. `labelOf` lets people search by category in their own language. */
export function searchComponents(
  components: readonly Component[],
  query: string,
  labelOf: (category: Category) => string,
): Component[] {
  const terms = fold(query).split(/\s+/).filter(Boolean);
  return components.filter(({ maker, name, partNumber = "", category }) => {
    const text = fold(` ${maker} ${name} ${partNumber} ${labelOf(category)}`);
    return terms.every((term, index) =>
      has(text, term, index === terms.length - 1),
    );
  });
}
