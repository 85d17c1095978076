export { dailyAhOf } from "sizing/charging/charging";
export type { Bank } from "./bank";
export type { SizingSteps } from "./bankSize";
export {
  bankVoltageOf,
  capacityOf,
  matchingSeries,
  unitLimitA,
  usualUnitVoltage,
} from "./batteries";
export {
  currentOf,
  INVERTER_EFFICIENCY,
  powerOf,
  type LoadUse,
} from "./energy";
export {
  planBank,
  suggestionsFor,
  type BankAdvice,
  type ChemistryOption,
  type Runtime,
} from "./planner";
export { STEPS_PER_DAY, type ChargeForecast } from "./stateOfCharge";
export { isSameUnit, unitOfComponent, type Suggestion } from "./suggestions";
