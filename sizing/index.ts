export { roundDown, roundUp, same, sum } from "./arithmetic";
export {
  chargedAhOf,
  labelOf,
  panelWOf,
  type ChargerLabel,
} from "./charging/chargers";
export { STEPS_PER_DAY } from "./charging/cycle";
export {
  failsBetweenCharges,
  forecastCharge,
  refillOf,
  type ChargeForecast,
} from "./charging/forecast";
export { SEASONS, SUN_HOURS, type Season } from "./charging/sunHours";
export { type Refill } from "./charging/verdict";
export { type Bank } from "./bank/bank";
export {
  bankVoltageOf,
  capacityOf,
  isSameUnit,
  matchingSeries,
  stringsOf,
  needsExternalBms,
  PARALLEL_SHARE,
  unitLimitA,
  unitsOf,
  usualString,
  usualUnitVoltage,
  type Arrangement,
} from "./bank/batteries";
export {
  dailyHoursOf,
  hoursOn,
  type DailyHours,
  type DayIndex,
} from "./bank/days";
export {
  withBankSettings,
  withChemistry,
  withDays,
  withDepth,
  withoutBattery,
  withoutSecondDay,
  type PlanEdit,
} from "./bank/edits";
export {
  currentOf,
  INVERTER_EFFICIENCY,
  powerOf,
  type LoadUse,
} from "./bank/energy";
export { dayOf, evaluateBank, type BankEvaluation } from "./bank/evaluateBank";
export { type Gap } from "./bank/figures";
export { type Day } from "./bank/measureDays";
export {
  compareChemistries,
  heavyLoadsAhOf,
  planBank,
  runtimesOf,
  suggestionsFor,
  type Runtime,
} from "./bank/planner";
export { unitsToBuy, withBank } from "./bank/replacing";
export { bankFixesFor, type BankFix } from "./bank/bankFixes";
export {
  energyKwh,
  unitOfComponent,
  type Suggestion,
} from "./bank/suggestions";
export { evaluate, type Evaluation } from "./evaluate";
export {
  countOf,
  findingsAbout,
  isAboutWiring,
  isCable,
  isSameSubject,
  isSharedCable,
  problemsIn,
  statusOf,
  worstFirst,
  type BankFinding,
  type Finding,
  type Severity,
  type Status,
  type Subject,
  type WiringFinding,
} from "./findings";
export { BRIEF_MOTOR_HOURS } from "./model/motors";
export {
  LABEL_C,
  panelFaultOf,
  panelsIn,
  RISE_PER_DEGREE,
  STRING_FUSE_FACTOR,
  wattsIn,
} from "./solar/array";
export { asBuilt, installedChanges } from "./wiring/asBuilt";
export { largestFuseA } from "./wiring/largestFuse";
export { advisedOutputA } from "./wiring/equipmentChecks";
export { isInstalled } from "./model/cables";
export { getOrCompute } from "./getOrCompute";
export { groupBy } from "./groupBy";
export { withConverterFor, type ConverterNames } from "./fixes/converters";
export {
  droppedFuseA,
  fixesFor,
  isBeyondFix,
  isTooThin,
  type Fix,
} from "./fixes/fixes";
export type { FixStep } from "./fixes/steps";
export { type Fitting, type Rating } from "./materials/distribution";
export { type FusePurpose, type FuseTotal } from "./materials/fuses";
export { familyOfBody, type HolderTotal } from "./materials/holders";
export { materialsOf, type Materials } from "./materials/materials";
export { type ListedCable } from "./materials/refit";
export {
  hasRisen,
  type StockedFitting,
  type StockedLink,
} from "./materials/stock";
export { type WireTotal } from "./materials/wire";
export { withEdits, type CableSubject } from "./model/cables";
export {
  feedOfBlock,
  feedOfCharger,
  feedOfLoad,
  feedsFor,
  hasCircuit,
  hasLead,
  makesCircle,
} from "./network/feeds";
export {
  lengthGainedM,
  withBlock,
  lengthOnFeed,
  withLoadsMoved,
  withoutBlock,
} from "./network/moving";
export {
  converterOf,
  networkOf,
  nodeAt,
  nodeOf,
  nodesAbove,
  nodesBelow,
  voltageAt,
  type NetworkNode,
} from "./network/network";
export { CHARGER_STARTS, LOAD_STARTS, suitsBlock } from "./model/starts";
export { startingFeed } from "./network/startingFeed";
export { CHEMISTRY } from "./model/chemistry";
export { CATEGORIES, type Category, type Component } from "./model/component";
export {
  BATTERY_DEFAULTS,
  BLOCK_DEFAULTS,
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  CONVERTER_IDLE_W,
  LOAD_DEFAULTS,
  NO_OWN_FUSE,
  SYSTEM_DEFAULTS,
} from "./model/defaults";
export {
  inRange,
  MAX_BATTERY_ROWS,
  MAX_BLOCKS,
  MAX_CHARGERS,
  MAX_LOADS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  METRES_PER_FOOT,
  RANGES,
  type Range,
} from "./model/limits";
export {
  CHARGER_TYPES,
  CHEMISTRIES,
  CIRCUIT_TYPES,
  INSULATIONS,
  LENGTH_UNITS,
  LOAD_KINDS,
  ROUTINGS,
  SUPPLY_VOLTAGES,
  VESSEL_TYPES,
  VOLTAGES,
  WIRE_STANDARDS,
  type BankSettings,
  type Battery,
  type Block,
  type Cable,
  type Charger,
  type Chemistry,
  type SolarArray,
  type Converter,
  type Insulation,
  type LengthUnit,
  type Load,
  type Plan,
  type Supply,
  type Surroundings,
  type System,
  type VesselType,
  type Voltage,
  type WireStandard,
} from "./model/records";
export {
  CUT_OFF_SHARE,
  SUPPLY_FACTOR,
  type ArrayBasis,
} from "./wiring/currents";
export { isSlow, type FuseChoice } from "./wiring/fuseChoice";
export { breakingGivenAt } from "./wiring/installed";
export { type Links } from "./wiring/links";
export { SAFETY_FACTOR, FUSE_RATINGS_A } from "./wiring/protection";
export {
  type CircuitResult,
  type Run,
  type FusedCircuit,
  type SizedCircuit,
} from "./wiring/run";
export {
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfComponent,
  sizeByLabel,
  capOf,
  WIRE_LABELS,
  WIRE_SIZES,
  type WireSize,
} from "./wiring/wires";
export { circuitOf, runSizerFor, type RunSizer } from "./wiring/wiring";
