import type {
  Block,
  Charger,
  ChargerType,
  Load,
  Plan,
} from "sizing/model/records";

// A feed is "bus", "battery" or an id. One that names nothing suitable counts as the bus.

/** A mains appliance has none: it hangs on an inverter. */
export function hasCircuit({ kind }: Pick<Load, "kind">): boolean {
  return kind !== "appliance";
}

/** The blocks that a feed leads through, nearest first. In a circle each comes once. */
function blocksAlong({ system }: Plan, feed: string): Block[] {
  const blocks: Block[] = [];
  for (let next = feed; ;) {
    const block = system.blocks.find(({ id }) => id === next);
    if (!block || blocks.includes(block)) return blocks;
    blocks.push(block);
    next = block.feed;
  }
}

const namesPlace = ({ system }: Plan, feed: string): boolean =>
  feed === "battery" || system.blocks.some(({ id }) => id === feed);

export function makesCircle(
  plan: Plan,
  { id, feed }: Pick<Block, "id" | "feed">,
): boolean {
  return blocksAlong(plan, feed).some((block) => block.id === id);
}

export function feedOfBlock(
  plan: Plan,
  block: Pick<Block, "id" | "feed">,
): string {
  return namesPlace(plan, block.feed) && !makesCircle(plan, block)
    ? block.feed
    : "bus";
}

/** No converter can feed an inverter. */
export function feedOfLoad(
  plan: Plan,
  { feed, kind }: Pick<Load, "feed" | "kind">,
): string {
  const suits =
    namesPlace(plan, feed) &&
    !(
      kind === "inverter" &&
      blocksAlong(plan, feed).some(({ converter }) => converter)
    );
  return suits ? feed : "bus";
}

/** An inverter/charger takes mains or solar power. What an engine drives always has a cable of its own. */
function mayShareInverter(type: ChargerType): boolean {
  return type !== "alternator" && type !== "dcdc";
}

/** An id is that of the inverter whose cable it shares. */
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

/** What an editor offers a row: the feeds that `feedOf` takes as they are. */
export function feedsFor<Row extends { feed: string }>(
  plan: Plan,
  row: Row,
  feedOf: (plan: Plan, row: Row) => string,
): string[] {
  const ids = [...plan.system.blocks, ...plan.loads].map(({ id }) => id);
  // One copy for all: a form has many fields, and this runs on every key.
  const tried = { ...row };
  return ["bus", ...ids, "battery"].filter(
    (feed) => feedOf(plan, Object.assign(tried, { feed })) === feed,
  );
}
