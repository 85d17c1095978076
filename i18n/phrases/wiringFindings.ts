import { sentences, type Words } from "i18n/words";
import type { WiringFinding } from "sizing";

export function wiringFindingText(words: Words, found: WiringFinding): string {
  const { t, amps, volts, amount } = words;
  // Two decimals keep "3.04% against 3%" from reading as "3% against 3%".
  const percent = (value: number): string => words.percent(value, 2);

  switch (found.code) {
    case "noSizeFits":
      return sentences(
        found.neededFuseA !== null &&
          t("findings.noSizeFits.fuse", { current: amps(found.neededFuseA) }),
        found.neededAmpacityA !== null &&
          t("findings.noSizeFits.heat", {
            current: amps(found.neededAmpacityA),
          }),
        found.blamesMakerFuse && t("findings.noSizeFits.makerFuse"),
        ...found.heatRemedies.map((remedy) =>
          t(`findings.noSizeFits.${remedy}`),
        ),
        found.neededAreaMm2 !== null &&
          t("findings.noSizeFits.drop", {
            area: amount(found.neededAreaMm2, "mm²"),
          }),
        found.workableLimitPct !== null &&
          t("findings.noSizeFits.limit", {
            limit: percent(found.workableLimitPct),
          }),
      );
    case "wireOverloaded":
      return t("findings.wireOverloaded.text", {
        ampacity: amps(found.ampacityA),
        needed: amps(found.neededA),
      });
    case "fuseAboveMaker":
      return t("findings.fuseAboveMaker.text", {
        fuse: amps(found.fuseA),
        maker: amps(found.makerFuseA),
      });
    case "partVoltage":
      return t("findings.partVoltage.text", {
        part: found.part,
        rated: volts(found.ratedV),
        needed: volts(found.neededV),
      });
    case "partBreaking":
      return t(
        found.breaksA === null
          ? "findings.partBreaking.unknown"
          : "findings.partBreaking.text",
        {
          part: found.part,
          breaks: amps(found.breaksA),
          needed: amps(found.neededA),
        },
      );
    case "fuseTooSmall":
      return t(
        found.isMakers
          ? "findings.fuseTooSmall.maker"
          : "findings.fuseTooSmall.text",
        {
          fuse: amps(found.fuseA),
          needed: amps(found.neededA),
        },
      );
    case "dropExceeded":
      return t("findings.dropExceeded.text", {
        drop: percent(found.dropPct),
        limit: percent(found.limitPct),
        area: amount(found.minAreaMm2, "mm²"),
      });
    case "criticalDrop":
      return t("findings.criticalDrop.text", {
        drop: percent(found.dropPct),
        limit: percent(found.limitPct),
      });
    case "nearDropLimit":
      return found.nextSize
        ? t("findings.nearDropLimit.text", { size: words.wire(found.nextSize) })
        : t("findings.nearDropLimit.largest");
    case "mainBelowBranch":
      return t("findings.mainBelowBranch.text", {
        fuse: amps(found.fuseA),
        main: amps(found.mainFuseA),
      });
  }
}
