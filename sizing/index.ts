export { roundUp, same, sum } from "./arithmetic";
export * from "./bank";
export { evaluate, type Evaluation } from "./evaluate";
export {
  countOf,
  findingsAbout,
  isAboutWiring,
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
export { CHEMISTRY } from "./model/chemistry";
export * from "./model/component";
export * from "./model/defaults";
export * from "./model/limits";
export * from "./model/records";
export * from "./wiring";
