export { chargedAhOf } from "sizing/charging/chargers";
export { STEPS_PER_DAY } from "sizing/charging/cycle";
export {
  forecastCharge,
  refillOf,
  type ChargeForecast,
} from "sizing/charging/forecast";
export { gapOf } from "sizing/charging/gap";
export type { Bank } from "./bank";
export {
  bankVoltageOf,
  capacityOf,
  matchingSeries,
  needsExternalBms,
  PARALLEL_SHARE,
  unitLimitA,
  unitsOf,
  usualString,
  usualUnitVoltage,
  type Arrangement,
} from "./batteries";
export { dailyHoursOf, hoursOn, type DailyHours, type DayIndex } from "./days";
export {
  withBankSettings,
  withChemistry,
  withDays,
  withDepth,
  withoutBattery,
  withoutSecondDay,
  type PlanEdit,
} from "./edits";
export {
  currentOf,
  INVERTER_EFFICIENCY,
  powerOf,
  type LoadUse,
} from "./energy";
export { evaluateBank, type BankEvaluation } from "./evaluateBank";
export type { Gap } from "./figures";
export type { Day } from "./measureDays";
export {
  compareChemistries,
  heavyLoadsAhOf,
  planBank,
  runtimesOf,
  suggestionsFor,
  type Runtime,
} from "./planner";
export { bankFixesFor, type BankFix } from "./bankFixes";
export {
  energyKwh,
  isSameUnit,
  unitOfComponent,
  type Suggestion,
} from "./suggestions";
