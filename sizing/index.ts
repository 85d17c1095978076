export { roundUp, same, sum } from "./arithmetic";
export type { Bank } from "./bank/bank";
export type { SizingSteps } from "./bank/bankSize";
export {
  bankVoltageOf,
  capacityOf,
  matchingSeries,
  unitLimitA,
  usualUnitVoltage,
} from "./bank/batteries";
export { dailyAhOf } from "./charging/charging";
export { CHEMISTRY } from "./model/chemistry";
export {
  currentOf,
  INVERTER_EFFICIENCY,
  powerOf,
  type LoadUse,
} from "./bank/energy";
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
export type { FuseChoice, FuseFamily } from "./wiring/fuseChoice";
export * from "./model/limits";
export {
  planBank,
  suggestionsFor,
  type BankAdvice,
  type ChemistryOption,
  type Runtime,
} from "./bank/planner";
export { SAFETY_FACTOR } from "./wiring/protection";
export * from "./model/records";
export type { CircuitResult, Run, SizedCircuit } from "./wiring/run";
export { STEPS_PER_DAY, type ChargeForecast } from "./bank/stateOfCharge";
export {
  isSameUnit,
  unitOfComponent,
  type Suggestion,
} from "./bank/suggestions";
export {
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfComponent,
  type WireSize,
} from "./wiring/wires";
export * from "./model/defaults";
