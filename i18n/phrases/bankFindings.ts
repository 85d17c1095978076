import { sentences, type Words } from "i18n/words";
import { PARALLEL_SHARE, type BankFinding, type Gap } from "sizing";

export function gapText(
  { t, amount, amps }: Words,
  { solar, hours }: Gap,
): string {
  if (!solar && !hours) return t("findings.gap.none");
  return sentences(
    solar &&
      t("findings.gap.solar", {
        power: amount(solar.panelW, "W"),
        current: amps(solar.currentA),
        sun: amount(solar.sunHours, "h"),
      }),
    hours &&
      t(solar ? "findings.gap.orHours" : "findings.gap.hours", {
        hours: amount(hours.moreH, "h"),
        charger: t(`chargerType.${hours.type}`),
      }),
  );
}

/** What to do about chargers that do not keep up. */
export function shortfallAdvice(
  words: Words,
  { gap, unused }: Extract<BankFinding, { gap: Gap }>,
): string {
  return sentences(
    unused && words.t(`findings.gap.${unused}`),
    gapText(words, gap),
  );
}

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
    case "chargeDeficit":
      return sentences(
        t("findings.chargeDeficit.text", {
          used: ampHours(found.usedAh),
          charged: ampHours(found.chargedAh),
          short: ampHours(found.shortAh),
        }),
        shortfallAdvice(words, found),
      );
    case "bankRunsDown":
      return sentences(
        found.floorDay === null
          ? t("planner.chart.sinking")
          : t("planner.chart.reachesFloor", { day: found.floorDay }),
        t("planner.chart.losses"),
        shortfallAdvice(words, found),
      );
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
  const text = causeText(words, found);
  return "day" in found && found.day !== null
    ? words.t("days.named", { day: found.day, text })
    : text;
}
