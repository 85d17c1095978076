import { facts } from "i18n";
import type { BusBar, Materials } from "sizing";
import type { Source } from "../source";
import { pieces, ratingSpec, type Part } from "./part";
import { runName } from "./runs";

export function distributionParts(
  source: Source,
  {
    positiveBar,
    negativeBar,
    returnBar,
    batterySwitch,
    isolators,
    blocks,
  }: Materials,
): Part[] {
  const { words, plan } = source;
  const { t } = words;
  const barParts = (item: string, bar: BusBar | null): Part[] =>
    bar
      ? [
          pieces(
            words,
            item,
            facts(
              ratingSpec(words, bar),
              t("documents.terminals", { terminals: bar.terminals }),
            ),
          ),
        ]
      : [];
  return [
    ...blocks.map(({ id, ways, rating }) =>
      pieces(
        words,
        t("documents.fuseBlock"),
        rating
          ? facts(
              t("documents.ways", { count: ways }),
              ratingSpec(words, rating),
              t("documents.withNegativeBus"),
            )
          : t("documents.emptyBlock"),
        {
          usedFor: plan.system.blocks
            .filter((block) => block.id === id)
            .map(({ name }) => name),
        },
      ),
    ),
    ...barParts(t("documents.positiveBar"), positiveBar),
    ...barParts(t("documents.negativeBar"), negativeBar),
    ...barParts(t("documents.returnBar"), returnBar),
    ...(batterySwitch
      ? [
          pieces(
            words,
            t("documents.batterySwitch"),
            ratingSpec(words, batterySwitch),
          ),
        ]
      : []),
    ...[...isolators].map(([id, rating]) =>
      pieces(words, t("documents.isolator"), ratingSpec(words, rating), {
        usedFor: [runName(source, { kind: "load", id })],
      }),
    ),
  ];
}
