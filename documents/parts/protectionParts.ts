import { facts, fuseSpecText, type Words } from "i18n";
import {
  isSlow,
  type FuseTotal,
  type HolderTotal,
  type Materials,
} from "sizing";
import { numberText, ratingSpec } from "../phrases";
import type { Source } from "../source";
import { pieces, productTexts, type Part } from "./part";
import { purposeOf } from "./purposes";

/** A product is described by its own figures, so that no other family is claimed for it. */
function fuseSpec(
  words: Words,
  { fuseA, fuse, component, breakerA }: FuseTotal,
): string {
  return facts(
    words.amps(fuseA),
    component ? component.family : fuseSpecText(words, fuse),
    component?.maxVoltageDc !== undefined &&
      `${words.volts(component.maxVoltageDc)} DC`,
    breakerA !== null &&
      words.t(
        isSlow(fuse) ? "documents.orSlowBreaker" : "documents.orBreaker",
        { current: words.amps(breakerA) },
      ),
  );
}

function holderSpec(words: Words, holder: HolderTotal): string {
  const { family, productFamily, body, ratingA } = holder;
  const kind = family ? words.t(`circuit.family.${family}`) : productFamily;
  return facts(
    kind ?? words.t("documents.holderFor", { current: words.amps(ratingA) }),
    body &&
      words.t("documents.bodySize", {
        range: `${body.fromA}–${words.amps(body.toA)}`,
      }),
    ratingSpec(words, holder),
  );
}

export function protectionParts(
  source: Source,
  { fuses, holders }: Materials,
): Part[] {
  const { words } = source;
  const { t } = words;
  return [
    ...fuses.map((total) =>
      pieces(
        words,
        t(total.isBreaker ? "circuit.breaker" : "circuit.fuse"),
        fuseSpec(words, total),
        {
          quantity: total.count,
          component: productTexts(words, total.component),
          isThere: total.isThere,
          ...purposeOf(source, total.purposes, "fuse"),
        },
      ),
    ),
    ...holders.map((holder) =>
      pieces(words, t("documents.holder"), holderSpec(words, holder), {
        quantity: holder.count,
        usedFor: holder.purposes.map((purpose) =>
          typeof purpose === "string"
            ? t(`documents.${purpose}`)
            : numberText(words, purpose.node),
        ),
      }),
    ),
  ];
}
