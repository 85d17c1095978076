import { groupBy } from "sizing/groupBy";
import { feedOfCharger, feedOfLoad, hasCircuit } from "sizing/model/feeds";
import type { Charger, Load, Plan } from "sizing/model/records";

/** What hangs on each feed: "bus", "battery", a block's id, or for chargers an inverter's id. */
export interface Tree {
  loadsOn(feed: string): readonly Load[];
  chargersOn(feed: string): readonly Charger[];
  /** Everything whose current passes through the main cable ("bus") or a block's feeder. */
  behind(feed: string): { loads: Load[]; chargers: Charger[] };
}

function byFeed<Row>(
  rows: readonly Row[],
  feedOf: (row: Row) => string,
): (feed: string) => readonly Row[] {
  const groups = groupBy(rows, feedOf);
  return (feed) => groups.get(feed) ?? [];
}

export function treeOf(plan: Plan): Tree {
  const wired = plan.loads.filter(hasCircuit);
  const loadsOn = byFeed(wired, (load) => feedOfLoad(plan, load));
  const chargersOn = byFeed(plan.chargers, (charger) =>
    feedOfCharger(plan, charger),
  );
  return {
    loadsOn,
    chargersOn,
    behind(feed) {
      const blocks = plan.system.blocks.filter((block) => block.feed === feed);
      const loads = loadsOn(feed).concat(
        ...blocks.map(({ id }) => loadsOn(id)),
      );
      const inverters = loads.filter(({ kind }) => kind === "inverter");
      return {
        loads,
        chargers: chargersOn(feed).concat(
          ...inverters.map(({ id }) => chargersOn(id)),
        ),
      };
    },
  };
}
