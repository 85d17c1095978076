import { getOrCompute } from "sizing/getOrCompute";
import { groupBy } from "sizing/groupBy";
import type { CableSubject } from "sizing/model/cables";
import type {
  Block,
  Cable,
  Charger,
  Converter,
  Load,
  Plan,
  SolarArray,
  Supply,
  Voltage,
} from "sizing/model/records";
import { feedOfBlock, feedOfCharger, feedOfLoad, hasCircuit } from "./feeds";

type Content =
  | { kind: "main"; cable: Cable }
  | { kind: "block"; cable: Block }
  | { kind: "load"; cable: Load }
  | { kind: "charger"; cable: Charger }
  | { kind: "supply"; cable: Supply; charger: Charger }
  | { kind: "array"; cable: SolarArray; charger: Charger };

/** A cable with what is at its far end. `cable` is the record that describes it. */
export type NetworkNode = Content & {
  subject: CableSubject;
  /** Null at the bank. A supply and an array hang on their charger. */
  parent: NetworkNode | null;
  /** The parent by name: "battery", "bus" or an id. */
  feed: string;
  children: NetworkNode[];
  /** The nominal voltage where it hangs. A supply has its starter battery's. */
  voltage: Voltage;
  /** The converters between it and the bank, nearest first. */
  converters: readonly Block[];
  /** False where there is nothing to size: a bus or block with nothing on it, or a charger on an inverter's cable. */
  hasCable: boolean;
  /** Null without a cable. */
  number: number | null;
};

export interface Network {
  /** What starts at the bank. The first is the main cable. */
  roots: NetworkNode[];
  /** In the order that screens and documents show: the bus, each block, the battery. Each follows its parent. */
  nodes: NetworkNode[];
}

/** Null unless the cable is a converter's input. */
export function converterOf(node: NetworkNode): Converter | null {
  return node.kind === "block" ? node.cable.converter : null;
}

/** The bus or a fuse block, whose cable carries whatever hangs on it. */
export function distributes(node: NetworkNode): boolean {
  return node.kind === "main" || (node.kind === "block" && !converterOf(node));
}

/** The voltage of what hangs on a node, or on the bank. */
function voltageAfter(
  node: NetworkNode | null | undefined,
  { system }: Plan,
): Voltage {
  if (!node) return system.voltage;
  return converterOf(node)?.outputV ?? node.voltage;
}

function hasCable(node: NetworkNode): boolean {
  if (node.kind === "charger") return node.parent?.kind !== "load";
  if (distributes(node)) return node.children.some((child) => child.hasCable);
  return true;
}

/** A stored number belongs to the first cable that has it, and is kept free while that cable is unused. */
function giveNumbers(nodes: readonly NetworkNode[]): void {
  const taken = new Set<number>();
  for (const node of nodes) {
    const { number } = node.cable;
    if (number === null || taken.has(number)) continue;
    taken.add(number);
    if (node.hasCable) node.number = number;
  }
  let next = 1;
  for (const node of nodes) {
    if (!node.hasCable || node.number !== null) continue;
    while (taken.has(next)) next++;
    node.number = next++;
  }
}

function derive(plan: Plan): Network {
  const { system } = plan;
  const blocks = groupBy(system.blocks, (row) => feedOfBlock(plan, row));
  const loads = groupBy(plan.loads.filter(hasCircuit), (row) =>
    feedOfLoad(plan, row),
  );
  const chargers = groupBy(plan.chargers, (row) => feedOfCharger(plan, row));
  const network: Network = { roots: [], nodes: [] };

  function add(
    parent: NetworkNode | null,
    content: Content,
    id?: string,
  ): void {
    const converters = parent?.converters ?? [];
    const { kind } = content;
    const fields: Omit<NetworkNode, keyof Content | "parent"> = {
      subject: (id === undefined ? { kind } : { kind, id }) as CableSubject,
      feed: parent ? (parent.subject.id ?? "bus") : "battery",
      children: [],
      voltage:
        content.kind === "supply"
          ? content.cable.voltage
          : voltageAfter(parent, plan),
      converters:
        parent?.kind === "block" && parent.cable.converter
          ? [parent.cable, ...converters]
          : converters,
      hasCable: true,
      number: null,
    };
    // The parent is not enumerable, so that an evaluation holds no circle, and can be compared or written as JSON.
    const node = Object.defineProperty(
      Object.assign(content, fields),
      "parent",
      { value: parent },
    ) as NetworkNode;
    (parent?.children ?? network.roots).push(node);
    network.nodes.push(node);
    if (node.kind === "charger") addSource(node, node.cable);
    else if (node.kind === "load" && node.cable.kind === "inverter")
      addChargers(node, node.cable.id);
    else if (node.kind === "main" || node.kind === "block") {
      addDevices(node, id ?? "bus");
      addBlocks(node, id ?? "bus");
    }
    node.hasCable = hasCable(node);
  }

  function addSource(parent: NetworkNode, charger: Charger): void {
    const { id, type, supply, array } = charger;
    if (type === "dcdc" && supply)
      add(parent, { kind: "supply", cable: supply, charger }, id);
    if (type === "solar" && array)
      add(parent, { kind: "array", cable: array, charger }, id);
  }

  function addDevices(parent: NetworkNode | null, feed: string): void {
    for (const cable of loads.get(feed) ?? [])
      add(parent, { kind: "load", cable }, cable.id);
    addChargers(parent, feed);
  }

  function addChargers(parent: NetworkNode | null, feed: string): void {
    for (const cable of chargers.get(feed) ?? [])
      add(parent, { kind: "charger", cable }, cable.id);
  }

  function addBlocks(parent: NetworkNode | null, feed: string): void {
    for (const cable of blocks.get(feed) ?? [])
      add(parent, { kind: "block", cable }, cable.id);
  }

  add(null, { kind: "main", cable: system.main });
  addBlocks(null, "battery");
  addDevices(null, "battery");
  giveNumbers(network.nodes);
  return network;
}

const networks = new WeakMap<Plan, Network>();

/** What hangs on what. Nothing else works that out. */
export function networkOf(plan: Plan): Network {
  return getOrCompute(networks, plan, () => derive(plan));
}

export function nodeOf(
  plan: Plan,
  { kind, id }: CableSubject,
): NetworkNode | undefined {
  return networkOf(plan).nodes.find(
    (node) => node.kind === kind && node.subject.id === id,
  );
}

/** The main cable or block that a feed names. The battery has none. */
export function nodeAt(plan: Plan, feed: string): NetworkNode | undefined {
  return nodeOf(
    plan,
    feed === "bus" ? { kind: "main" } : { kind: "block", id: feed },
  );
}

/** The voltage that a load or a block gets from a feed. */
export function voltageAt(plan: Plan, feed: string): Voltage {
  return voltageAfter(nodeAt(plan, feed), plan);
}

/** From its parent to the bank. */
export function nodesAbove({ parent }: NetworkNode): NetworkNode[] {
  return parent ? [parent, ...nodesAbove(parent)] : [];
}

/** Whether the battery switch, which sits in the main cable, cuts it off. */
export function isSwitched(node: NetworkNode): boolean {
  return node.parent ? isSwitched(node.parent) : node.kind === "main";
}

export function nodesBelow({ children }: NetworkNode): NetworkNode[] {
  return children.flatMap((child) => [child, ...nodesBelow(child)]);
}
