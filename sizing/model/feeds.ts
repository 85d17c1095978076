import type { Charger, ChargerType, Load, Plan } from "./records";

/** A mains appliance has none: it hangs on an inverter. */
export function hasCircuit({ kind }: Pick<Load, "kind">): boolean {
  return kind !== "appliance";
}

/** "bus", "battery" or a block's id. A feed that names nothing suitable counts as the bus. */
export function feedOfLoad(
  { system }: Plan,
  { feed }: Pick<Load, "feed">,
): string {
  return feed === "bus" ||
    feed === "battery" ||
    system.blocks.some(({ id }) => id === feed)
    ? feed
    : "bus";
}

/** An inverter/charger takes mains or solar power. What an engine drives always has a cable of its own. */
export function mayShareInverter(type: ChargerType): boolean {
  return type !== "alternator" && type !== "dcdc";
}

/** "bus", "battery" or the id of the inverter whose cable it shares. */
export function feedOfCharger(
  { loads }: Plan,
  { feed, type }: Pick<Charger, "feed" | "type">,
): string {
  if (feed === "bus" || feed === "battery") return feed;
  const isShared =
    mayShareInverter(type) &&
    loads.some(({ id, kind }) => id === feed && kind === "inverter");
  return isShared ? feed : "bus";
}

/** An inverter/charger has none: it charges through its inverter's cable. */
export function hasLead(
  plan: Plan,
  charger: Pick<Charger, "feed" | "type">,
): boolean {
  return ["bus", "battery"].includes(feedOfCharger(plan, charger));
}

/** Puts loads on a block (true) or takes them off it (false), to where the block itself is fed from. */
export function withLoadsMoved(
  plan: Plan,
  blockId: string,
  moves: Readonly<Record<string, boolean>>,
): Plan {
  const block = plan.system.blocks.find(({ id }) => id === blockId);
  if (!block) return plan;
  const loads = plan.loads.map((load) => {
    const wasOn = load.feed === blockId;
    const isOn = moves[load.id] ?? wasOn;
    return isOn === wasOn
      ? load
      : { ...load, feed: isOn ? blockId : block.feed };
  });
  return { ...plan, loads };
}

export function withoutBlock(plan: Plan, blockId: string): Plan {
  const moves = Object.fromEntries(plan.loads.map(({ id }) => [id, false]));
  const blocks = plan.system.blocks.filter(({ id }) => id !== blockId);
  return {
    ...withLoadsMoved(plan, blockId, moves),
    system: { ...plan.system, blocks },
  };
}
