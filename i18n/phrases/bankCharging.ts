import { sentences, type Words } from "i18n/words";
import type { BankFinding, ChargerLabel, Day, Gap, Refill } from "sizing";

/** Shorter than this, a slow finish would read "0 h". */
const LEAST_FINISH_H = 0.05;

export function onDay({ t }: Words, day: string | null, text: string): string {
  return day === null ? text : t("days.named", { day, text });
}

export function chargerLabelText(
  { t }: Words,
  { type, number }: ChargerLabel,
): string {
  const name = t(`chargerType.${type}`);
  return number === null ? name : `${name} ${number}`;
}

/** A day's charging in one line, the same on every screen and document. Null with no use. */
export function verdictText(
  words: Words,
  { name, bank, charging }: Day,
): string | null {
  const { t } = words;
  const { verdict, dailyAh } = charging;
  if (!verdict) return null;
  const text =
    dailyAh > 0
      ? t(`verdict.${verdict.kind}`, {
          day: "day" in verdict ? verdict.day : 0,
        })
      : t("verdict.uncharged", { days: words.days(bank.plannedDays) });
  return onDay(words, name, text);
}

/** Which bank the chart follows. */
export function chartSubjectText(
  { t, ampHours }: Words,
  { bank }: Day,
): string {
  const which = bank.installedAh > 0 ? "ofInstalled" : "ifRecommended";
  return t(`planner.chart.${which}`, { capacity: ampHours(bank.plannedAh) });
}

export function refillText(
  { t, days, percent }: Words,
  refill: Refill | null,
): string {
  return refill
    ? t("verdict.refills", {
        days: days(refill.days),
        share: percent(refill.share * 100, 0),
      })
    : t("verdict.neverRefills");
}

/** Null without a bank or a charger. */
export function toFullText(
  { t, hours }: Words,
  { recharge }: Day["charging"],
): string | null {
  if (!recharge) return null;
  return sentences(
    t("planner.toFull", { time: hours(recharge.totalH) }),
    recharge.finishH >= LEAST_FINISH_H &&
      t("planner.slowFinish", { time: hours(recharge.finishH) }),
  );
}

type MoreSolar = NonNullable<Gap["solar"]>;

/** Which of the texts on more solar applies. */
export function solarCase({
  newControllers,
  panelW,
  controllerA,
}: MoreSolar):
  "newController" | "controller" | "panels" | "panelsAndController" {
  if (newControllers > 0) return "newController";
  if (controllerA === null) return "panels";
  return panelW > 0 ? "panelsAndController" : "controller";
}

function solarAdvice(words: Words, solar: MoreSolar): string {
  const { t, amount, amps } = words;
  const { charger, exceededChargeA, newControllers: controllers } = solar;
  const key = controllers > 1 ? "newControllers" : solarCase(solar);
  return sentences(
    t(`findings.gap.${key}`, {
      controllers,
      power: amount(solar.panelW, "W"),
      current: amps(solar.controllerA),
      charger: charger && chargerLabelText(words, charger),
    }),
    !charger &&
      t("findings.gap.assumedSun", { sun: amount(solar.sunHours, "h") }),
    exceededChargeA !== null &&
      t("findings.gap.tooFast", { current: amps(exceededChargeA) }),
  );
}

/** What to do about chargers that do not keep up. */
export function shortfallAdvice(
  words: Words,
  {
    gap: { solar, hours },
    unused,
    lastsOneDay,
  }: Extract<BankFinding, { gap: Gap }>,
): string {
  const { t } = words;
  return sentences(
    unused && t(`findings.gap.${unused}`),
    solar && solarAdvice(words, solar),
    hours &&
      t(solar ? "findings.gap.orHours" : "findings.gap.hours", {
        hours: words.amount(hours.moreH, "h"),
        charger: chargerLabelText(words, hours.charger),
      }),
    !solar &&
      !hours &&
      t(lastsOneDay ? "findings.gap.otherCharger" : "findings.gap.none"),
  );
}
