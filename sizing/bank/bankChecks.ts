import { exceeds } from "sizing/arithmetic";
import type { Bank } from "./bank";
import {
  bankLimitA,
  bankVoltageOf,
  matchingSeries,
  stringsOf,
  unitLimitA,
} from "./batteries";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Energy } from "./energy";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { Battery, Plan } from "sizing/model/records";

const BANK: Subject = { kind: "bank" };
const ENOUGH_DAYS_SHARE = 0.95;
/** A lead battery drained further than this can freeze. */
const FROST_DOD_PCT = 40;

function checkVoltages({ system, batteries }: Plan, bank: Bank): Finding[] {
  return batteries
    .filter((row) => !bank.rows.includes(row))
    .map((row) =>
      finding(
        "bankVoltage",
        { kind: "battery", id: row.id },
        {
          bankV: bankVoltageOf(row),
          systemV: system.voltage,
          matchingSeries: matchingSeries(row, system.voltage),
        },
      ),
    );
}

function checkCapacity({ batteries }: Plan, bank: Bank): Finding[] {
  const { installedAh, recommendedAh, daysReached } = bank;
  const { autonomyDays } = bank.demand;
  if (batteries.length === 0)
    return recommendedAh > 0
      ? [finding("noBattery", BANK, { recommendedAh })]
      : [];
  if (installedAh > 0 && exceeds(recommendedAh, installedAh)) {
    return [finding("bankTooSmall", BANK, { installedAh, recommendedAh })];
  }
  return daysReached !== null &&
    exceeds(ENOUGH_DAYS_SHARE * autonomyDays, daysReached)
    ? [finding("heavyLoads", BANK, { daysReached, autonomyDays })]
    : [];
}

function checkDischarge(
  { peakA }: Energy,
  { rows, installedAh, demand }: Bank,
): Finding[] {
  const [weakest] = [...rows].sort((a, b) => unitLimitA(a) - unitLimitA(b));
  if (!weakest) return [];
  const limitA = bankLimitA(unitLimitA(weakest), stringsOf(rows));
  if (exceeds(peakA, limitA)) {
    return [
      finding("dischargeLimit", BANK, {
        peakA,
        limitA,
        isAssumed: weakest.maxDischargeA === null,
      }),
    ];
  }
  const advisedA =
    (CHEMISTRY[demand.chemistry].advisedDischargeC ?? Infinity) * installedAh;
  return exceeds(peakA, advisedA)
    ? [finding("leadHighDischarge", BANK, { peakA, advisedA })]
    : [];
}

function checkMakeUp({ rows, demand: { chemistry } }: Bank): Finding[] {
  const differIn = (key: keyof Battery): boolean =>
    new Set(rows.map((row) => row[key])).size > 1;
  const findings: Finding[] = [];
  if (differIn("chemistry")) findings.push(finding("mixedChemistry", BANK, {}));
  else if (differIn("unitAh") || differIn("unitVoltage"))
    findings.push(finding("unequalUnits", BANK, {}));

  const strings = stringsOf(rows);
  const advised = CHEMISTRY[chemistry].advisedStrings;
  if (strings > advised)
    findings.push(finding("manyStrings", BANK, { strings, advised }));
  return findings;
}

function checkFrost(
  { system }: Plan,
  { demand: { chemistry, dodPct } }: Bank,
): Finding[] {
  const { coldestC } = system.bankPlan;
  if (coldestC >= 0) return [];
  if (chemistry === "lifepo4")
    return [finding("coldLithium", BANK, { coldestC })];
  return dodPct > FROST_DOD_PCT
    ? [finding("leadFreezing", BANK, { dodPct, advisedDodPct: FROST_DOD_PCT })]
    : [];
}

export function checkBank(plan: Plan, energy: Energy, bank: Bank): Finding[] {
  return [
    ...checkVoltages(plan, bank),
    ...checkCapacity(plan, bank),
    ...checkDischarge(energy, bank),
    ...checkMakeUp(bank),
    ...checkFrost(plan, bank),
  ];
}
