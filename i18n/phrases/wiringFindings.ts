import { sentences, type Words } from "i18n/words";
import { BRIEF_MOTOR_HOURS, type WiringFinding } from "sizing";
import { coldVoltageText } from "./cables";
import { firstNamesText } from "./records";

const MOST_NAMES = 3;

const BREAKING_TEXTS = {
  picked: { known: "text", unknown: "unknown" },
  slow: { known: "slow", unknown: "slow" },
  installed: { known: "installed", unknown: "installedUnknown" },
} as const;

export function wiringFindingText(words: Words, found: WiringFinding): string {
  const { t, amps, kiloamps, volts } = words;
  const area = (areaMm2: number): string => words.amount(areaMm2, "mm²", 1);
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
        found.isLeastTooThick && t("findings.noSizeFits.leastTooThick"),
      );
    case "wireOverloaded":
      return t("findings.wireOverloaded.text", {
        ampacity: amps(found.ampacityA),
        needed: amps(found.neededA),
      });
    case "fuseAboveWire":
      return t("findings.fuseAboveWire.text", {
        ampacity: amps(found.ampacityA),
        fuse: amps(found.fuseA),
      });
    case "wireBelowLeast":
      return t("findings.wireBelowLeast.text", {
        area: area(found.areaMm2),
        least: area(found.leastAreaMm2),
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
    case "fuseVoltage":
      return t("findings.fuseVoltage.text", { needed: volts(found.neededV) });
    case "bladeOnCharger":
      return t("findings.bladeOnCharger.text", {
        componentName: found.componentName,
        current: amps(found.currentA),
      });
    case "partBreaking":
      return t(
        `findings.partBreaking.${BREAKING_TEXTS[found.of][found.breaksA === null ? "unknown" : "known"]}`,
        {
          componentName: found.componentName,
          breaks: kiloamps(found.breaksA ?? 0),
          needed: kiloamps(found.neededA),
        },
      );
    case "fuseTooSmall":
      return t(`findings.fuseTooSmall.${found.isMakers ? "maker" : "text"}`, {
        fuse: amps(found.fuseA),
        needed: amps(found.neededA),
      });
    case "dropExceeded":
      return sentences(
        t("findings.dropExceeded.text", drop(found)),
        found.loadNames.length > 0 &&
          t("findings.dropExceeded.loads", {
            names: firstNamesText(
              words,
              found.loadNames,
              MOST_NAMES,
              "findings.dropExceeded.others",
            ),
          }),
      );
    case "criticalDrop":
    case "totalDrop":
      return t(
        `findings.criticalDrop.${found.isBehindConverter ? "fromConverter" : "text"}`,
        drop(found),
      );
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
    case "unfused":
    case "alternatorSwitched":
    case "alternatorUnlimited":
      return t(`findings.${found.code}.text`);
    case "motorAsLoad":
      return t("findings.motorAsLoad.text", {
        hours: words.hours(BRIEF_MOTOR_HOURS),
      });
    case "alternatorLoad":
      return t("findings.alternatorLoad.text", {
        current: amps(found.currentA),
        advised: words.amount(found.advisedA, "A", 0),
      });
    case "deviceVoltage":
      return t("findings.deviceVoltage.text", {
        madeFor: volts(found.madeForV),
        feed: volts(found.feedV),
      });
    case "supplyVoltage":
      return t("findings.supplyVoltage.text", {
        componentName: found.componentName,
        madeFor: volts(found.madeForV),
        feed: volts(found.feedV),
      });
    case "terminalTooSmall":
      return t("findings.terminalTooSmall.text", {
        componentName: found.componentName,
        area: area(found.terminalMm2),
      });
    case "converterOverloaded":
    case "converterTakesTurns":
      return t(`findings.${found.code}.text`, {
        current: amps(found.currentA),
        output: amps(found.outputA),
      });
    case "arrayVoltage":
      return t("findings.arrayVoltage.text", {
        voltage: coldVoltageText(words, found),
        temperature: words.amount(found.coldestC, "°C"),
        limit: volts(found.maxInputV),
      });
    case "arrayCurrent":
      return t("findings.arrayCurrent.text", {
        current: amps(found.currentA),
        limit: amps(found.maxInputA),
      });
    case "arrayTooLow":
      return t("findings.arrayTooLow.text", {
        voltage: volts(found.openV),
        least: volts(found.leastV),
      });
    case "arrayFuse":
      return t("findings.arrayFuse.text", {
        needed: amps(found.neededA),
        most: amps(found.mostA),
      });
    case "noStringFuse":
      return t("findings.noStringFuse.text", { needed: amps(found.neededA) });
  }
}
