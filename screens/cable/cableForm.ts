import type { Fields, Rules } from "components/form/useForm";
import { RULES } from "screens/editing/rules";
import type { DraftContext } from "screens/editing/useDraft";
import {
  RANGES,
  type Cable,
  type CircuitResult,
  type Component,
  type Plan,
} from "sizing";

/** One cable in an editor: a load's, the main cable, a feeder, a charger's lead, its supply or its array. */
export interface CableForm {
  draft: DraftContext;
  fields: Fields<Cable>;
  /** Null until it can be sized. */
  circuit: CircuitResult | null;
  /** The wire or fuse that "Use in system" brought for it. */
  offered?: Component | null;
  /** An array's cable has no fuse. */
  isArray?: boolean;
}

export function cableRules(
  { system }: Plan,
  needsLength = false,
): Rules<Cable> {
  return {
    lengthOneWayM: {
      range: RANGES.lengthM,
      unit: system.lengthUnit,
      optional: !needsLength,
    },
    dropLimitPct: { ...RULES.dropPct, optional: true },
    makerFuseA: { ...RULES.amps, optional: true },
    ownFuseA: { range: RANGES.ownFuseA, unit: "A", optional: true },
    ownBreakingA: { range: RANGES.shortCircuitA, unit: "A", optional: true },
  };
}

export function cableFieldsOf({ id, category }: Component): Partial<Cable> {
  return category === "wire"
    ? { wireComponentId: id, ownWire: null }
    : { fuseComponentId: id };
}
