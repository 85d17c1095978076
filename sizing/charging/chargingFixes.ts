import {
  withCharger,
  withChargerHours,
  unusedId,
  type PlanEdit,
} from "sizing/bank/edits";
import type { Gap, MoreSolar } from "sizing/bank/figures";
import { measureDays } from "sizing/bank/measureDays";
import type { Finding } from "sizing/findings";
import { CHARGER_DEFAULTS } from "sizing/model/defaults";
import type { Charger, Plan } from "sizing/model/records";
import { labelOf, whyUnused, type ChargerLabel } from "./chargers";
import { controllerFor, otherController } from "./controllers";

/** `day` is that of the finding, where there are two. */
export type ChargingFix = { edit: PlanEdit; day?: string | null } & (
  | { kind: "switchOn"; charger: ChargerLabel }
  | { kind: "hours"; charger: ChargerLabel; hours: number }
  | { kind: "solar"; charger: ChargerLabel; solar: MoreSolar }
  | { kind: "controller"; charger: ChargerLabel; outputA: number }
  | { kind: "nominalVoltage"; volts: number }
);

function switchedOn(plan: Plan, day: string | null): ChargingFix[] {
  for (const charger of plan.chargers) {
    if (whyUnused(charger, plan.system.voltage) !== "switchedOff") continue;
    const edit = withCharger(charger.id, { enabled: true });
    const mends = measureDays(edit(plan)).days.some(
      ({ name, charging }) =>
        name === day && charging.verdict?.kind === "holds",
    );
    if (mends)
      return [
        { kind: "switchOn", charger: labelOf(plan.chargers, charger), edit },
      ];
  }
  return [];
}

/** In the same sun as `beside`. Its cable's length is left for the user to measure. */
function withSecondController(beside: Charger, solar: MoreSolar): PlanEdit {
  return (plan) => {
    const { id: systemId, voltage } = plan.system;
    const added: Charger = {
      ...CHARGER_DEFAULTS,
      id: unusedId(systemId, "solar", plan.chargers),
      systemId,
      type: "solar",
      outputA: solar.controllerA ?? beside.outputA,
      outputV: voltage,
      panelW: solar.totalW,
      hoursPerDay: beside.hoursPerDay,
      otherHoursPerDay: beside.otherHoursPerDay,
    };
    return { ...plan, chargers: [...plan.chargers, added] };
  };
}

/** None for assumed hours of sun, which must not be stored as if they were given, nor for panels that are too many for one controller. */
function morePanels({ chargers }: Plan, { solar }: Gap): ChargingFix[] {
  const own = chargers.find(({ id }) => id === solar?.charger?.id);
  if (!solar?.charger || !own || solar.newControllers > 1) return [];
  const { charger, newControllers, totalW, strings, controllerA } = solar;
  const edit = newControllers
    ? withSecondController(own, solar)
    : withCharger(own.id, {
        panelW: totalW,
        ...(own.array && strings && { array: { ...own.array, strings } }),
        ...(controllerA !== null && otherController(controllerA)),
      });
  return [{ kind: "solar", charger, solar, edit }];
}

function runLonger({ hours }: Gap): ChargingFix[] {
  if (!hours) return [];
  const { charger, day, totalH } = hours;
  const edit = withChargerHours(charger.id, day, totalH);
  return [{ kind: "hours", charger, hours: totalH, edit }];
}

export function chargingFixesFor(plan: Plan, found: Finding): ChargingFix[] {
  if ("gap" in found) {
    const { day, gap } = found;
    return [
      ...switchedOn(plan, day),
      ...morePanels(plan, gap),
      ...runLonger(gap),
    ].map((fix) => ({ ...fix, day }));
  }
  const own = plan.chargers.find(({ id }) => id === found.subject.id);
  if (!own) return [];
  if (found.code === "chargerVoltage" && found.isSetpoint) {
    const volts = found.systemV;
    const edit = withCharger(own.id, { outputV: volts });
    return [{ kind: "nominalVoltage", volts, edit }];
  }
  if (found.code !== "controllerFull") return [];
  const outputA = controllerFor(found.panelW, plan.system.voltage);
  if (outputA === null) return [];
  const charger = labelOf(plan.chargers, own);
  const edit = withCharger(own.id, otherController(outputA));
  return [{ kind: "controller", charger, outputA, edit }];
}
