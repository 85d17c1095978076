import { exceeds } from "sizing/arithmetic";
import { finding, type Finding, type Subject } from "sizing/findings";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Component } from "sizing/model/component";
import type { Battery, Plan } from "sizing/model/records";
import type { Bank } from "./bank";
import {
  bankLimitA,
  bankVoltageOf,
  limitedCurrentA,
  matchingSeries,
  needsExternalBms,
  stringsOf,
  unitLimitA,
} from "./batteries";
import type { Peak } from "./energy";
import type { Day } from "./measureDays";

const BANK: Subject = { kind: "bank" };
/** A lead battery drained further than this can freeze. */
const FROST_DOD_PCT = 40;
const DEEPEST_LEAD_DOD_PCT = 80;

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

function checkBms(
  { batteries }: Plan,
  components: readonly Component[],
): Finding[] {
  return batteries
    .filter((row) =>
      needsExternalBms(
        row,
        components.find(({ id }) => id === row.componentId),
      ),
    )
    .map(({ id }) => finding("externalBms", { kind: "battery", id }, {}));
}

export function checkCapacity(
  { batteries }: Plan,
  { bank, energy, name: day }: Day,
): Finding[] {
  const { installedAh, recommendedAh, daysReached, shortfall } = bank;
  const { autonomyDays } = bank.demand;
  if (batteries.length === 0)
    return recommendedAh > 0
      ? [
          finding("noBattery", BANK, {
            recommendedAh,
            peakA: energy.peakA,
            day,
          }),
        ]
      : [];
  if (shortfall === "capacity")
    return [finding("bankTooSmall", BANK, { installedAh, recommendedAh, day })];
  return shortfall === "heavyLoads" && daysReached !== null
    ? [finding("heavyLoads", BANK, { daysReached, autonomyDays, day })]
    : [];
}

function checkDischarge(
  peak: Peak,
  { rows, installedAh, demand }: Bank,
): Finding[] {
  if (rows.length === 0) return [];
  const strings = stringsOf(rows);
  const [overload] = rows
    .map((row) => {
      const peakA = limitedCurrentA(row, peak);
      const omitsMotors = peakA < peak.peakA;
      return {
        peakA,
        limitA: bankLimitA(unitLimitA(row), strings),
        unitLimitA: unitLimitA(row),
        strings,
        isAssumed: row.maxDischargeA === null,
        omitsMotors,
        startA: omitsMotors ? 0 : peak.startA,
      };
    })
    .filter(({ peakA, limitA }) => exceeds(peakA, limitA))
    .sort((a, b) => a.limitA - b.limitA);
  if (overload) return [finding("dischargeLimit", BANK, overload)];

  const advisedA =
    (CHEMISTRY[demand.chemistry].advisedDischargeC ?? Infinity) * installedAh;
  return exceeds(peak.sustainedA, advisedA)
    ? [finding("leadHighDischarge", BANK, { peakA: peak.sustainedA, advisedA })]
    : [];
}

function checkMakeUp({ rows, demand: { chemistry } }: Bank): Finding[] {
  const differIn = (key: keyof Battery): boolean =>
    new Set(rows.map((row) => row[key])).size > 1;
  const findings: Finding[] = [];
  if (differIn("chemistry")) findings.push(finding("mixedChemistry", BANK, {}));
  // Every row here matches the system, so 12 V and 12.8 V are two labels of one size.
  else if (differIn("unitAh") || differIn("seriesCount"))
    findings.push(finding("unequalUnits", BANK, {}));

  const strings = stringsOf(rows);
  const advised = CHEMISTRY[chemistry].advisedStrings;
  if (strings > advised)
    findings.push(finding("manyStrings", BANK, { strings, advised }));
  return findings;
}

function checkTreatment({ system }: Plan, { rows, demand }: Bank): Finding[] {
  const { coldestC } = system.bankPlan;
  const { dodPct } = demand;
  const units = [demand, ...rows];
  const hasLithium = units.some(({ chemistry }) => chemistry === "lifepo4");
  const lead = units.find(({ chemistry }) => chemistry !== "lifepo4");
  const findings: Finding[] = [];
  if (lead && dodPct > DEEPEST_LEAD_DOD_PCT) {
    const advisedDodPct = CHEMISTRY[lead.chemistry].defaultDodPct;
    findings.push(finding("leadTooDeep", BANK, { dodPct, advisedDodPct }));
  }
  if (coldestC < 0 && hasLithium)
    findings.push(finding("coldLithium", BANK, { coldestC }));
  if (coldestC < 0 && lead && dodPct > FROST_DOD_PCT)
    findings.push(
      finding("leadFreezing", BANK, { dodPct, advisedDodPct: FROST_DOD_PCT }),
    );
  return findings;
}

/** What is wrong with the batteries on any day. */
export function checkBatteries(
  plan: Plan,
  { energy, bank }: Day,
  components: readonly Component[],
): Finding[] {
  return [
    ...checkVoltages(plan, bank),
    ...checkDischarge(energy, bank),
    ...checkMakeUp(bank),
    ...checkTreatment(plan, bank),
    ...checkBms(plan, components),
  ];
}
