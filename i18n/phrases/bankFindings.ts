import { sentences, type Words } from "i18n/words";
import { PARALLEL_SHARE, type BankFinding } from "sizing";
import { onDay, refillText, shortfallAdvice } from "./bankCharging";

function causeText(words: Words, found: BankFinding): string {
  const { t, amps, volts, ampHours, amount, days, percent } = words;
  switch (found.code) {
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
    case "chargerTooLow":
      return t("findings.chargerTooLow.text", {
        output: volts(found.outputV),
        system: volts(found.systemV),
      });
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
    case "chargeDeficit": {
      const [used, charged] = [
        ampHours(found.usedAh),
        ampHours(found.chargedAh),
      ];
      const isBarely = used === charged || found.shortAh < 0.1;
      return sentences(
        t(`findings.chargeDeficit.${isBarely ? "barely" : "text"}`, {
          used,
          charged,
          short: ampHours(found.shortAh),
        }),
        shortfallAdvice(words, found),
      );
    }
    case "bankRunsDown":
      return sentences(
        `${t("verdict.reachesFloor", { day: found.floorDay })}.`,
        t("planner.chart.losses"),
        shortfallAdvice(words, found),
      );
    case "slowRefill":
      return sentences(
        refillText(words, found.refill),
        shortfallAdvice(words, found),
      );
    case "controllerFull":
      return t("findings.controllerFull.text", {
        power: amount(found.panelW, "W"),
        current: amps(found.panelsA),
        output: amps(found.outputA),
      });
    case "inverterSurge":
      return t("findings.inverterSurge.text", {
        power: amount(found.powerW, "W"),
        inverter: amount(found.inverterW, "W"),
        needed: amount(found.neededW, "W"),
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
        found.startA > 0 &&
          t("findings.dischargeLimit.start", { current: amps(found.startA) }),
        found.strings > 1 &&
          t("findings.dischargeLimit.shared", {
            strings: found.strings,
            limit: amps(found.unitLimitA),
            share: percent(PARALLEL_SHARE * 100),
          }),
        found.omitsMotors && t("findings.dischargeLimit.motors"),
        found.isAssumed && t("findings.dischargeLimit.assumed"),
      );
    case "coldLithium":
      return t("findings.coldLithium.text", {
        temperature: amount(found.coldestC, "°C"),
      });
    case "applianceTooLarge":
    case "inverterOverloaded":
    case "appliancesTakeTurns":
      return t(`findings.${found.code}.text`, {
        power: amount(found.powerW, "W"),
        inverter: amount(found.inverterW, "W"),
      });
    case "noBattery":
      return t("findings.noBattery.text", {
        capacity: ampHours(found.recommendedAh),
        current: amps(found.peakA),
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
    case "leadTooDeep":
      return t(`findings.${found.code}.text`, {
        depth: percent(found.dodPct),
        advised: percent(found.advisedDodPct),
      });
    case "manyStrings":
      return t("findings.manyStrings.text", {
        strings: found.strings,
        advised: found.advised,
      });
    case "externalBms":
    case "mixedChemistry":
    case "noAppliances":
    case "noInverter":
    case "unequalUnits":
      return t(`findings.${found.code}.text`);
  }
}

export function bankFindingText(words: Words, found: BankFinding): string {
  return onDay(
    words,
    "day" in found ? found.day : null,
    causeText(words, found),
  );
}
