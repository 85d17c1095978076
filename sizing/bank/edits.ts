import { CHEMISTRY } from "sizing/model/chemistry";
import type {
  BankSettings,
  Charger,
  Chemistry,
  Load,
  Plan,
  System,
} from "sizing/model/records";
import { dailyHoursOf, hoursOn, type DailyHours, type DayIndex } from "./days";

export type PlanEdit = (plan: Plan) => Plan;

function changing<Row extends { id: string }>(
  rows: readonly Row[],
  fieldsOf: (row: Row) => Partial<NoInfer<Row>> | false | undefined,
): Row[] {
  return rows.map((row) => {
    const fields = fieldsOf(row);
    return fields ? { ...row, ...fields } : row;
  });
}

export function withBankSettings(settings: Partial<BankSettings>): PlanEdit {
  return (plan) => ({
    ...plan,
    system: {
      ...plan.system,
      bankPlan: { ...plan.system.bankPlan, ...settings },
    },
  });
}

export function withCharger(id: string, fields: Partial<Charger>): PlanEdit {
  return (plan) => ({
    ...plan,
    chargers: changing(plan.chargers, (row) => row.id === id && fields),
  });
}

export function withLoad(id: string, fields: Partial<Load>): PlanEdit {
  return (plan) => ({
    ...plan,
    loads: changing(plan.loads, (row) => row.id === id && fields),
  });
}

/** An id for a row that a fix adds. It is the same each time, so that a draft can repeat the edit. */
export function unusedId(
  systemId: string,
  kind: string,
  rows: readonly { id: string }[],
): string {
  // A backup file takes ids of up to 64 characters, and a system may have one that long.
  const stem = systemId.slice(-48);
  for (let count = 1; ; count++) {
    const id = `${stem}-${kind}-${count}`;
    if (!rows.some((row) => row.id === id)) return id;
  }
}

/** The other kind of day keeps its hours. */
export function withChargerHours(
  id: string,
  day: DayIndex,
  hours: number,
): PlanEdit {
  return (plan) => {
    const hoursOf = (row: Charger): Partial<DailyHours> => {
      if (!plan.system.dayNames) return { hoursPerDay: hours };
      return day === 0
        ? dailyHoursOf(hours, hoursOn(row, 1))
        : dailyHoursOf(hoursOn(row, 0), hours);
    };
    return {
      ...plan,
      chargers: changing(plan.chargers, (row) => row.id === id && hoursOf(row)),
    };
  };
}

/** The depth belongs to the batteries once there are any, and to the plan before. */
export function withDepth(dodPct: number): PlanEdit {
  return (plan) =>
    plan.batteries.length > 0
      ? { ...plan, batteries: changing(plan.batteries, () => ({ dodPct })) }
      : withBankSettings({ dodPct })(plan);
}

/** Plans for a chemistry at its usual depth, with no batteries. */
export function withChemistry(chemistry: Chemistry): PlanEdit {
  const dodPct = CHEMISTRY[chemistry].defaultDodPct;
  return (plan) =>
    withBankSettings({ chemistry, dodPct })({ ...plan, batteries: [] });
}

/** The plan takes over from the last battery, so that bank and fuses stay sized for its chemistry. */
export function withoutBattery(id: string): PlanEdit {
  return (plan) => {
    const batteries = plan.batteries.filter((row) => row.id !== id);
    const [last] = plan.batteries;
    if (batteries.length > 0 || !last) return { ...plan, batteries };
    const { chemistry, dodPct } = last;
    return withBankSettings({ chemistry, dodPct })({ ...plan, batteries });
  };
}

/** Names the two kinds of day, and gives the listed loads and chargers their hours on each. */
export function withDays(
  dayNames: NonNullable<System["dayNames"]>,
  hoursOf: (row: DailyHours & { id: string }) => DailyHours | undefined,
): PlanEdit {
  return (plan) => ({
    ...plan,
    system: { ...plan.system, dayNames },
    loads: changing(plan.loads, hoursOf),
    chargers: changing(plan.chargers, hoursOf),
  });
}

export function withoutSecondDay(plan: Plan): Plan {
  const cleared = (row: DailyHours): Partial<DailyHours> | false =>
    row.otherHoursPerDay !== null && { otherHoursPerDay: null };
  return {
    ...plan,
    system: { ...plan.system, dayNames: null },
    loads: changing(plan.loads, cleared),
    chargers: changing(plan.chargers, cleared),
  };
}
