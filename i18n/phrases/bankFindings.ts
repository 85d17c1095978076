import { sentences, type Words } from "i18n/words";
import type { BankFinding } from "sizing";

export function bankFindingText(words: Words, found: BankFinding): string {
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
