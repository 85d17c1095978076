export { roundDown, roundUp, same, sum } from "./arithmetic";
export * from "./bank";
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
export { groupBy } from "./groupBy";
export { fixesFor, type Fix } from "./fixes/fixes";
export type { FixStep } from "./fixes/candidates";
export * from "./materials";
export * from "./model/cables";
export * from "./model/feeds";
export * from "./model/starts";
export { CHEMISTRY } from "./model/chemistry";
export * from "./model/component";
export * from "./model/defaults";
export * from "./model/limits";
export * from "./model/records";
export * from "./wiring";
