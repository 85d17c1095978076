import { facts, findingTitle, wireText } from "i18n";
import type { CircuitResult, Materials } from "sizing";
import { linkText, temperatureText } from "../phrases";
import type { Source } from "../source";
import { pieces, productTexts, type Part } from "./part";
import { runName } from "./runName";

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

export function wireParts(
  source: Source,
  { wires, uncounted, negativeBar }: Materials,
): Part[] {
  const { words, plan, evaluation } = source;
  const { t } = words;
  const { links } = evaluation;
  const wire = { item: t("circuit.wire"), unit: plan.system.lengthUnit };
  const parts: Part[] = [
    ...wires.map(({ size, length, component, subjects }) => ({
      ...wire,
      spec: facts(words.wire(size), temperatureText(words, size)),
      quantity: length,
      component: productTexts(words, component),
      usedFor: subjects.map((subject) => runName(source, subject)),
    })),
    ...uncounted.map((circuit) => ({
      ...wire,
      spec: uncountedSpec(source, circuit),
      quantity: null,
      component: productTexts(words, circuit.run.givenWire?.component ?? null),
      usedFor: [runName(source, circuit.run.subject)],
    })),
  ];
  for (const [item, link] of [
    [t("documents.link"), links],
    [
      t("documents.negativeLead"),
      negativeBar?.lead && { ...negativeBar.lead, count: 1 },
    ],
  ] as const) {
    if (!link) continue;
    const spec = facts(
      linkText(words, { ...link, cables: 1 }),
      link.cables > 1 && t("documents.sideBySide", { cables: link.cables }),
      t("documents.cutToFit"),
    );
    parts.push(
      pieces(words, item, spec, { quantity: link.count * link.cables }),
    );
  }
  return parts;
}
