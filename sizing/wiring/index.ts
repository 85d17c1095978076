export type { FuseChoice, FuseFamily } from "./fuseChoice";
export { SAFETY_FACTOR } from "./protection";
export type { CircuitResult, Run, SizedCircuit } from "./run";
export {
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfComponent,
  WIRE_LABELS,
  type WireSize,
} from "./wires";
