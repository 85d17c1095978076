import { facts, type Words } from "i18n";
import type { Materials, StockedFitting } from "sizing";
import { busBlockOf } from "../busBlock";
import { numberedName, numberText, ratingSpec, waysText } from "../phrases";
import type { Source } from "../source";
import { pieces, type Part } from "./part";

/** In the list's order. */
const KINDS = [
  "block",
  "busBlock",
  "positiveBar",
  "bankNegativeBar",
  "negativeBar",
  "batterySwitch",
  "isolator",
] as const;

type Kind = (typeof KINDS)[number];

export function checksOf(
  { t }: Words,
  { hasRisen, needsRoom }: StockedFitting,
): string[] {
  return [
    ...(hasRisen ? [t("documents.checkRating")] : []),
    ...(needsRoom ? [t("documents.checkRoom")] : []),
  ];
}

function fittingPart(
  source: Source,
  kind: Kind,
  fitting: StockedFitting,
): Part {
  const { words } = source;
  const { t } = words;
  const { node, places, isThere } = fitting;
  const isAtBus = node?.kind === "main";
  const rating = fitting.rating && ratingSpec(words, fitting.rating);
  const part = (item: string, spec: string): Part =>
    pieces(words, item, spec, {
      isThere,
      checks: checksOf(words, fitting),
      usedFor: node && !isAtBus ? [numberedName(source, node)] : [],
    });
  const bar = facts(rating, t("documents.terminals", { terminals: places }));
  const ways = waysText(words, fitting);
  const block = rating
    ? facts(ways, rating, t("documents.withNegativeBus"))
    : t("documents.emptyBlock");
  switch (kind) {
    case "block":
      return part(t("documents.fuseBlock"), block);
    case "busBlock": {
      const { feed = "", cables = [] } = busBlockOf(source) ?? {};
      const ifBlock = feed && t("documents.ifBlock", { feed });
      if (isThere)
        return {
          ...part(t("documents.fuseHolders"), facts(ways, rating, ifBlock)),
          usedFor: cables.map((cable) => numberText(words, cable.node)),
        };
      return feed
        ? part(t("documents.busBlock"), block)
        : part(t("documents.fuseBlock"), facts(block, t("documents.isBus")));
    }
    case "positiveBar":
    case "bankNegativeBar":
    case "negativeBar":
      return part(t(`documents.${kind}`), bar);
    case "batterySwitch":
    case "isolator":
      return part(t(`documents.${kind}`), facts(rating));
  }
}

export function fittingParts(source: Source, materials: Materials): Part[] {
  return KINDS.flatMap((kind) =>
    materials.fittings
      .filter((fitting) => fitting.kind === kind)
      .map((fitting) => fittingPart(source, kind, fitting)),
  );
}
