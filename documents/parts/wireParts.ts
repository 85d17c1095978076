import { facts, findingTitle, wireText, type Words } from "i18n";
import type { CircuitResult, Links, Materials } from "sizing";
import { linkText, temperatureText } from "../phrases";
import type { Source } from "../source";
import { pieces, productTexts, type Part } from "./part";
import { purposeOf } from "./runs";

function uncountedSpec({ words }: Source, circuit: CircuitResult): string {
  return circuit.chosenSize
    ? facts(
        wireText(words, circuit),
        temperatureText(words, circuit.chosenSize),
        words.t("documents.noLength"),
      )
    : facts(
        words.t("documents.notSized"),
        ...circuit.findings.map((found) => findingTitle(words, found)),
      );
}

function linkPart(
  words: Words,
  item: string,
  link: Pick<Links, "chosenSize" | "cables" | "count">,
): Part {
  const spec = facts(
    linkText(words, { ...link, cables: 1 }),
    link.cables > 1 && words.t("documents.sideBySide", { cables: link.cables }),
    words.t("documents.cutToFit"),
  );
  return pieces(words, item, spec, { quantity: link.count * link.cables });
}

export function wireParts(
  source: Source,
  { wires, uncounted, negativeBar }: Materials,
): Part[] {
  const { words, plan, evaluation } = source;
  const { t } = words;
  const { links } = evaluation;
  const lead = negativeBar?.lead;
  const wire = { item: t("circuit.wire"), unit: plan.system.lengthUnit };
  return [
    ...wires.map(({ size, length, component, subjects }) => ({
      ...wire,
      spec: facts(words.wire(size), temperatureText(words, size)),
      quantity: length,
      component: productTexts(words, component),
      ...purposeOf(source, subjects),
    })),
    ...uncounted.map((circuit) => ({
      ...wire,
      item: facts(wire.item, !circuit.chosenSize && t("circuit.fuse")),
      spec: uncountedSpec(source, circuit),
      quantity: null,
      component: productTexts(words, circuit.run.givenWire?.component ?? null),
      ...purposeOf(source, [circuit.run.subject]),
    })),
    ...(links ? [linkPart(words, t("documents.link"), links)] : []),
    ...(lead
      ? [linkPart(words, t("documents.negativeLead"), { ...lead, count: 1 })]
      : []),
  ];
}
