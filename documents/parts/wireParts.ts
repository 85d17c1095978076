import { facts, findingTitle } from "i18n";
import type { ListedCable, Materials, StockedLink, WireTotal } from "sizing";
import { linkText, temperatureText } from "../phrases";
import { materialsFor, type Source } from "../source";
import { pieces, productTexts, type Part } from "./part";
import { purposeOf } from "./purposes";

const SOLAR_CABLES = { metric: "H1Z2Z2-K", awg: "PV wire" };

/** So much for each pole. Solar cable is sold in red and black alone. */
function colorsText(source: Source, length: string, isSolar = false): string {
  const color = isSolar ? "black" : materialsFor(source).negativeColor;
  return source.words.t(`documents.colors.${color}`, { length });
}

function wirePart(source: Source, total: WireTotal): Part {
  const { words } = source;
  const { t } = words;
  const unit = source.plan.system.lengthUnit;
  const { size, isSolar, isLeast, isThere, length, lengthEachPole } = total;
  const spec = facts(
    isLeast
      ? t("circuit.atLeast", { size: words.wire(size) })
      : words.wire(size),
    isSolar ? SOLAR_CABLES[size.standard] : temperatureText(words, size),
    length === null
      ? t("documents.noLength")
      : !isThere &&
          colorsText(source, words.amount(lengthEachPole, unit, 1), isSolar),
    isLeast && length !== null && t("circuit.needsUpstreamLength"),
  );
  return pieces(
    words,
    t(isSolar ? "documents.solarCable" : "circuit.wire"),
    spec,
    {
      quantity: length,
      unit,
      isThere,
      component: productTexts(words, total.component),
      ...purposeOf(source, total.cables, "wire"),
    },
  );
}

function linkPart(source: Source, link: StockedLink): Part {
  const { words } = source;
  const { t } = words;
  const quantity = link.count * link.cables;
  const spec = facts(
    linkText(words, { ...link, cables: 1 }),
    link.cables > 1 && t("documents.sideBySide", { cables: link.cables }),
    !link.isThere && link.isPaired && colorsText(source, String(quantity / 2)),
    !link.isThere && t("documents.cutToFit"),
  );
  return pieces(words, t(`documents.${link.kind}`), spec, {
    quantity,
    isThere: link.isThere,
    checks: link.hasRisen ? [t("documents.checkRating")] : [],
  });
}

function unsizedPart(source: Source, cable: ListedCable): Part {
  const { words } = source;
  const { t } = words;
  const { run, findings } = cable.circuit;
  const item = facts(t("circuit.wire"), run.needsFuse && t("circuit.fuse"));
  const causes = findings.map((found) => findingTitle(words, found));
  return pieces(words, item, facts(t("documents.notSized"), ...causes), {
    quantity: null,
    unit: source.plan.system.lengthUnit,
    ...purposeOf(source, [cable], "wire"),
  });
}

export function wireParts(
  source: Source,
  { wires, cables, links, terminals }: Materials,
): Part[] {
  const { words } = source;
  const { t } = words;
  return [
    ...wires.map((total) => wirePart(source, total)),
    ...cables
      .filter(({ circuit }) => !circuit.chosenSize)
      .map((cable) => unsizedPart(source, cable)),
    ...links.map((link) => linkPart(source, link)),
    ...terminals.map(({ size, isLug, count }) =>
      pieces(
        words,
        t(isLug ? "documents.lug" : "documents.terminal"),
        t("documents.forWire", { size: words.wire(size) }),
        { quantity: count },
      ),
    ),
  ];
}
