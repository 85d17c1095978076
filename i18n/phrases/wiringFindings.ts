import { sentences, type Words } from "i18n/words";
import { isSharedCable, type WiringFinding } from "sizing";

export function wiringFindingText(words: Words, found: WiringFinding): string {
  const { t, amps, volts } = words;
  const kiloamps = (currentA: number): string =>
    words.amount(currentA / 1000, "kA");
  // Two decimals keep "3.04% against 3%" from reading as "3% against 3%".
  const drop = ({
    dropPct,
    limitPct,
  }: {
    dropPct: number;
    limitPct: number;
  }): { drop: string; limit: string } => ({
    drop: words.percent(dropPct, 2),
    limit: words.percent(limitPct, 2),
  });

  switch (found.code) {
    case "noSizeFits":
      return sentences(
        found.neededFuseA !== null &&
          t("findings.noSizeFits.fuse", { current: amps(found.neededFuseA) }),
        found.blamedFuse
          ? t(`findings.noSizeFits.blames.${found.blamedFuse}`)
          : found.neededAmpacityA !== null &&
              t("findings.noSizeFits.heat", {
                current: amps(found.neededAmpacityA),
              }),
        found.isTooLong && t("findings.noSizeFits.tooLong"),
      );
    case "wireOverloaded":
      return t("findings.wireOverloaded.text", {
        ampacity: amps(found.ampacityA),
        needed: amps(found.neededA),
      });
    case "dryWire":
      return t("findings.dryWire.text", { componentName: found.componentName });
    case "fuseAboveMaker":
      return t("findings.fuseAboveMaker.text", {
        fuse: amps(found.fuseA),
        maker: amps(found.makerFuseA),
      });
    case "partVoltage":
      return t("findings.partVoltage.text", {
        componentName: found.componentName,
        rated: volts(found.ratedV),
        needed: volts(found.neededV),
      });
    case "partBreaking":
      return t(
        `findings.partBreaking.${found.componentName === null ? "slow" : found.breaksA === null ? "unknown" : "text"}`,
        {
          componentName: found.componentName,
          breaks: kiloamps(found.breaksA ?? 0),
          needed: kiloamps(found.neededA),
        },
      );
    case "fuseTooSmall":
      return t(
        `findings.fuseTooSmall.${found.isMakers && !isSharedCable(found.subject) ? "maker" : "text"}`,
        {
          fuse: amps(found.fuseA),
          needed: amps(found.neededA),
        },
      );
    case "dropExceeded":
      return t("findings.dropExceeded.text", drop(found));
    case "criticalDrop":
    case "totalDrop":
      return t("findings.criticalDrop.text", drop(found));
    case "nearDropLimit":
      return found.nextSize
        ? t("findings.nearDropLimit.text", { size: words.wire(found.nextSize) })
        : t("findings.nearDropLimit.largest");
    case "mainBelowBranch":
      return t(
        `findings.mainBelowBranch.${found.isFeeder ? "feeder" : "text"}`,
        { fuse: amps(found.fuseA), main: amps(found.mainFuseA) },
      );
    case "blockCircuit":
      return t("findings.blockCircuit.text", {
        fuse: amps(found.fuseA),
        limit: amps(found.limitA),
      });
    case "blockTotal":
      return t("findings.blockTotal.text", {
        current: amps(found.currentA),
        limit: amps(found.limitA),
      });
    case "alternatorSwitched":
      return t("findings.alternatorSwitched.text");
    case "noStringFuse":
      return t("findings.noStringFuse.text", { needed: amps(found.neededA) });
  }
}
