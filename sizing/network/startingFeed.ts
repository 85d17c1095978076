import type { Load, Plan } from "sizing/model/records";
import { LOAD_STARTS, suitsBlock, type Draw } from "sizing/model/starts";
import { hasCircuit } from "./feeds";
import { isSwitched, networkOf, voltageAt } from "./network";

/**
 * A small DC load starts on the block that was used last, or else on the newest. It gets the system's voltage,
 * unless it is made for another that a converter gives. `usual` is where such a load belongs without blocks.
 */
export function startingFeed(
  plan: Plan,
  load: Draw & Pick<Load, "madeForV">,
  usual = LOAD_STARTS[load.kind].feed ?? "bus",
): string {
  const { system, loads } = plan;
  const voltage = load.madeForV ?? system.voltage;
  const isConverted = voltage !== system.voltage && load.kind !== "inverter";
  if (usual === "battery" && !isConverted) return usual;

  // What belongs at the battery must not end up behind the switch.
  const switched = new Set(
    networkOf(plan)
      .nodes.filter((node) => usual === "battery" && isSwitched(node))
      .map(({ cable }) => cable),
  );
  const places = system.blocks.filter(
    (block) => !switched.has(block) && voltageAt(plan, block.id) === voltage,
  );
  const blockIds = places
    .filter(({ converter }) => !converter && suitsBlock(load, voltage))
    .map(({ id }) => id);
  const used = loads.filter(
    (each) => hasCircuit(each) && blockIds.includes(each.feed),
  );
  const converter = places.find((block) => isConverted && block.converter);
  return used.at(-1)?.feed ?? blockIds.at(-1) ?? converter?.id ?? usual;
}
