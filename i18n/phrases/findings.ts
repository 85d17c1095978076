import type { Finding, Plan, Subject } from "sizing";
import { unitText } from "./records";
import { facts, sentences, type Words } from "i18n/words";

export function findingTitle({ t }: Words, { code }: Finding): string {
  return t(`findings.${code}.title`);
}

/** "Warning · Charge deficit": the severity in words, for places that have one line. */
export function findingHeadline(words: Words, found: Finding): string {
  return facts(words.t(`status.${found.severity}`), findingTitle(words, found));
}

export function subjectName(
  words: Words,
  plan: Plan,
  subject: Subject,
): string | undefined {
  const { t } = words;
  const isIt = ({ id }: { id: string }): boolean => id === subject.id;
  switch (subject.kind) {
    case "load":
      return plan.loads.find(isIt)?.name;
    case "battery":
      return plan.batteries
        .filter(isIt)
        .map((battery) => unitText(words, battery))[0];
    case "charger":
      return plan.chargers
        .filter(isIt)
        .map(({ type }) => t(`chargerType.${type}`))[0];
    case "main":
      return t("documents.mainCable");
    case "loads":
      return t("overview.tabs.loads");
    case "bank":
      return t("overview.tabs.batteries");
    case "charging":
      return t("overview.tabs.chargers");
  }
}

/** The cause with its figures, and the fix. */
export function findingText(words: Words, found: Finding): string {
  const { t, amps, volts, ampHours, amount, days } = words;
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
    case "bankVoltage": {
      const series = found.matchingSeries;
      const figures = {
        bank: volts(found.bankV),
        system: volts(found.systemV),
        series,
      };
      const fix = series === null ? "none" : series === 1 ? "single" : "series";
      return sentences(
        t("findings.bankVoltage.text", figures),
        t(`findings.bankVoltage.${fix}`, figures),
      );
    }
    case "chargerVoltage":
      return sentences(
        t(
          found.isSetpoint
            ? "findings.chargerVoltage.setpoint"
            : "findings.chargerVoltage.text",
          { output: volts(found.outputV), system: volts(found.systemV) },
        ),
        found.isSetpoint &&
          found.systemV === 48 &&
          t("working.chargingVoltage"),
      );
    case "bankTooSmall":
      return t("findings.bankTooSmall.text", {
        installed: ampHours(found.installedAh),
        recommended: ampHours(found.recommendedAh),
      });
    case "heavyLoads":
      return t("findings.heavyLoads.text", {
        reached: days(found.daysReached),
        asked: days(found.autonomyDays),
      });
    case "chargeDeficit":
      return t("findings.chargeDeficit.text", {
        used: ampHours(found.usedAh),
        charged: ampHours(found.chargedAh),
        short: ampHours(found.shortAh),
      });
    case "chargeRate":
      return t("findings.chargeRate.text", {
        current: amps(found.chargeA),
        limit: amps(found.limitA),
      });
    case "dischargeLimit":
      return sentences(
        t("findings.dischargeLimit.text", {
          peak: amps(found.peakA),
          limit: amps(found.limitA),
        }),
        found.isAssumed && t("findings.dischargeLimit.assumed"),
      );
    case "coldLithium":
      return t("findings.coldLithium.text", {
        temperature: amount(found.coldestC, "°C"),
      });
    case "applianceTooLarge":
      return t("findings.applianceTooLarge.text", {
        power: amount(found.powerW, "W"),
        inverter: amount(found.inverterW, "W"),
      });
    case "noBattery":
      return t("findings.noBattery.text", {
        capacity: ampHours(found.recommendedAh),
      });
    case "noCharger":
      return t("findings.noCharger.text", { capacity: ampHours(found.usedAh) });
    case "leadHighDischarge":
      return t("findings.leadHighDischarge.text", {
        peak: amps(found.peakA),
        advised: amps(found.advisedA),
      });
    case "leadLowCharge":
      return t("findings.leadLowCharge.text", {
        current: amps(found.chargeA),
        advised: amps(found.advisedA),
      });
    case "leadFreezing":
      return t("findings.leadFreezing.text", {
        depth: percent(found.dodPct),
        advised: percent(found.advisedDodPct),
      });
    case "manyStrings":
      return t("findings.manyStrings.text", {
        strings: found.strings,
        advised: found.advised,
      });
    case "mixedChemistry":
    case "noAppliances":
    case "noInverter":
    case "unequalUnits":
      return t(`findings.${found.code}.text`);
  }
}
