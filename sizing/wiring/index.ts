export { CUT_OFF_SHARE, SUPPLY_FACTOR } from "./currents";
export { isSlow, type FuseChoice } from "./fuseChoice";
export type { Links, StringFuse } from "./links";
export { SAFETY_FACTOR } from "./protection";
export type { CircuitResult, Run, SizedCircuit } from "./run";
export {
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfComponent,
  WIRE_LABELS,
  WIRE_SIZES,
  type WireSize,
} from "./wires";
export type { Branch } from "./wiring";
