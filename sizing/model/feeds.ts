import type { Charger, Load, Plan } from "./records";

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

/** "bus", "battery" or the id of the inverter whose cable it shares. */
export function feedOfCharger(
  { loads }: Plan,
  { feed }: Pick<Charger, "feed">,
): string {
  return feed === "bus" ||
    feed === "battery" ||
    loads.some(({ id, kind }) => id === feed && kind === "inverter")
    ? feed
    : "bus";
}

/** The block feeds exactly these loads. Those that leave it go to where the block itself is fed from. */
export function withLoadsOnBlock(
  plan: Plan,
  blockId: string,
  loadIds: readonly string[],
): Plan {
  const block = plan.system.blocks.find(({ id }) => id === blockId);
  if (!block) return plan;
  const loads = plan.loads.map((load) => {
    const belongs = loadIds.includes(load.id);
    return belongs === (load.feed === blockId)
      ? load
      : { ...load, feed: belongs ? blockId : block.feed };
  });
  return { ...plan, loads };
}

export function withoutBlock(plan: Plan, blockId: string): Plan {
  const blocks = plan.system.blocks.filter(({ id }) => id !== blockId);
  return {
    ...withLoadsOnBlock(plan, blockId, []),
    system: { ...plan.system, blocks },
  };
}
