export {
  distributionOf,
  type BusBar,
  type Distribution,
  type Rating,
} from "./distribution";
export type { FuseTotal } from "./fuses";
export { familyOfBody, type HolderTotal } from "./holders";
export { materialsOf, type Materials } from "./materials";
