export { roundUp, same, sum } from "./arithmetic";
export type { Bank } from "./bank";
export type { SizingSteps } from "./bankSize";
export {
  bankVoltageOf,
  capacityOf,
  matchingSeries,
  unitLimitA,
  usualUnitVoltage,
} from "./batteries";
export { dailyAhOf } from "./charging";
export { CHEMISTRY } from "./chemistry";
export {
  currentOf,
  INVERTER_EFFICIENCY,
  powerOf,
  type LoadUse,
} from "./energy";
export { evaluate, type Evaluation } from "./evaluate";
export {
  countOf,
  findingsAbout,
  problemsIn,
  statusOf,
  worstFirst,
  type Finding,
  type Severity,
  type Status,
  type Subject,
} from "./findings";
export type { FuseChoice, FuseFamily } from "./fuseChoice";
export * from "./limits";
export {
  planBank,
  suggestionsFor,
  type BankPlanning,
  type ChemistryOption,
  type Runtime,
} from "./planner";
export { SAFETY_FACTOR } from "./protection";
export * from "./records";
export type { CircuitResult, Run, SizedCircuit } from "./run";
export { STEPS_PER_DAY, type ChargeForecast } from "./stateOfCharge";
export { isSameUnit, unitOfProduct, type Suggestion } from "./suggestions";
export {
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfProduct,
  type WireSize,
} from "./wires";
export * from "./defaults";
