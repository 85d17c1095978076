import { randomUUID } from "expo-crypto";
import { SYSTEM_DEFAULTS, type Plan, type System } from "sizing";
import type { Settings } from "./data";

function freshIdentity(): Pick<System, "id" | "createdAt" | "updatedAt"> {
  const now = new Date().toISOString();
  return { id: randomUUID(), createdAt: now, updatedAt: now };
}

export function newSystem(name: string, settings: Settings): System {
  return {
    ...freshIdentity(),
    name,
    ...SYSTEM_DEFAULTS,
    wireStandard: settings.defaultStandard,
    defaultDropPct: settings.defaultDropPct,
    lengthUnit: settings.lengthUnit,
  };
}

export function newRow<Fields>(
  systemId: string,
  fields: Fields,
): Fields & { id: string; systemId: string } {
  return { ...fields, id: randomUUID(), systemId };
}

export function copyOfPlan(plan: Plan, name: string): Plan {
  const system = { ...plan.system, ...freshIdentity(), name };
  return {
    system,
    loads: plan.loads.map((load) => newRow(system.id, load)),
    batteries: plan.batteries.map((battery) => newRow(system.id, battery)),
    chargers: plan.chargers.map((charger) => newRow(system.id, charger)),
  };
}
