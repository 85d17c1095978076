import {
  hasCircuit,
  networkOf,
  type Load,
  type NetworkNode,
  type Plan,
} from "sizing";

/** Indents shrink past this depth, so a block there names its feed. */
export const CLEAR_DEPTH = 4;

/** Where a run or a mains appliance stands in its list. */
export interface Place {
  key: string;
  /** Of its record, which a charger shares with its other cable. */
  id: string | undefined;
  item: NetworkNode | Load;
  /** For each level above it, whether that line of the tree goes on below. */
  lines: boolean[];
  hasChildren: boolean;
  /** On the first of a group. */
  heading?: "battery" | "mains";
}

const isCharger = ({ kind }: NetworkNode): boolean => kind === "charger";

/** A node and all behind it, but for the chargers, which have their own tab. */
function branchOf(node: NetworkNode, lines: boolean[] = []): Place[] {
  const { kind, subject } = node;
  const children = node.children.filter((child) => !isCharger(child));
  const key = `${kind} ${subject.id}`;
  return [
    {
      key,
      id: subject.id,
      item: node,
      lines,
      hasChildren: children.length > 0,
    },
    ...children.flatMap((child) =>
      branchOf(child, [...lines, child !== children.at(-1)]),
    ),
  ];
}

function under(heading: Place["heading"], [first, ...rest]: Place[]): Place[] {
  return first ? [{ ...first, heading }, ...rest] : [];
}

/** What has its own fuse at the battery comes last, under a heading. */
function placesOf(nodes: readonly NetworkNode[]): Place[] {
  const branches = (areDirect: boolean): Place[] =>
    nodes
      .filter(({ kind, parent }) => (!parent && kind !== "main") === areDirect)
      .flatMap((node) => branchOf(node));
  return [...branches(false), ...under("battery", branches(true))];
}

export function loadPlacesOf(plan: Plan): Place[] {
  const roots = networkOf(plan).roots.filter((node) =>
    node.kind === "main" ? node.children.length > 0 : !isCharger(node),
  );
  const appliances = plan.loads
    .filter((load) => !hasCircuit(load))
    .map((item) => ({
      key: item.id,
      id: item.id,
      item,
      lines: [],
      hasChildren: false,
    }));
  return [...placesOf(roots), ...under("mains", appliances)];
}

export function chargerPlacesOf(plan: Plan): Place[] {
  return placesOf(networkOf(plan).nodes.filter(isCharger));
}
