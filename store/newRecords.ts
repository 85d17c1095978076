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

/** The same installation under other ids. A feed follows the block or inverter that it names. */
export function withIds(plan: Plan, nextId: () => string): Plan {
  const { system, loads, batteries, chargers } = plan;
  const systemId = nextId();
  const ids = new Map(
    [...system.blocks, ...loads].map(({ id }) => [id, nextId()]),
  );
  const renamed = (id: string): string => ids.get(id) ?? id;
  return {
    system: {
      ...system,
      id: systemId,
      blocks: system.blocks.map((each) => ({
        ...each,
        id: renamed(each.id),
        feed: renamed(each.feed),
      })),
    },
    loads: loads.map((load) => ({
      ...load,
      id: renamed(load.id),
      systemId,
      feed: renamed(load.feed),
    })),
    batteries: batteries.map((each) => ({ ...each, id: nextId(), systemId })),
    chargers: chargers.map((charger) => ({
      ...charger,
      id: nextId(),
      systemId,
      feed: renamed(charger.feed),
    })),
  };
}

export function copyOfPlan(plan: Plan, name: string): Plan {
  const { createdAt, updatedAt } = freshIdentity();
  const system = { ...plan.system, name, createdAt, updatedAt };
  return withIds({ ...plan, system }, randomUUID);
}
