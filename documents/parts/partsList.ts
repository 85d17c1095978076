import { materialsFor, type Source } from "../source";
import { equipmentParts } from "./equipmentParts";
import { fittingParts } from "./fittingParts";
import type { Part } from "./part";
import { protectionParts } from "./protectionParts";
import { solarParts } from "./solarParts";
import { wireParts } from "./wireParts";

/** In the order of a store's shelves. */
export function partsListOf(source: Source): Part[] {
  return [
    wireParts,
    protectionParts,
    fittingParts,
    equipmentParts,
    solarParts,
  ].flatMap((partsOf) => partsOf(source, materialsFor(source)));
}
