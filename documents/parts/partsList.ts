import { components } from "catalog";
import { materialsOf } from "sizing";
import type { Source } from "../source";
import { distributionParts } from "./distributionParts";
import { equipmentParts } from "./equipmentParts";
import type { Part } from "./part";
import { protectionParts } from "./protectionParts";
import { wireParts } from "./wireParts";

/** In the order of a store's shelves. */
export function partsListOf(source: Source): Part[] {
  const materials = materialsOf(source.plan, source.evaluation, components);
  return [
    wireParts,
    protectionParts,
    distributionParts,
    equipmentParts,
  ].flatMap((partsOf) => partsOf(source, materials));
}
