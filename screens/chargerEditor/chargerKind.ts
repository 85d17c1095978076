import {
  arrayFieldsOf,
  chargerFieldsOf,
  findComponent,
  isStillCharger,
  supplyFieldsOf,
} from "catalog";
import { nest, unnest, type Nested } from "components/form/nested";
import { cableFieldsOf, cableRules } from "screens/cable/cableForm";
import { hoursRules } from "screens/editing/HoursFields";
import { placeIn, startsFor, type RowKind } from "screens/editing/rowKind";
import { RULES } from "screens/editing/rules";
import type { Draft } from "screens/editing/useDraft";
import {
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  CHARGER_STARTS,
  feedOfCharger,
  hasLead,
  wattsIn,
  type Charger,
  type Plan,
  type Supply,
} from "sizing";
import { newRow } from "store";
import {
  arrayRules,
  NO_ARRAY,
  wholeArrayOf,
  type ArrayValues,
} from "./arrayForm";

type OwnValues = Omit<
  Charger,
  "supply" | "array" | "outputA" | "hoursPerDay"
> & {
  hoursPerDay: number | null;
  outputA: number | null;
};
type Sources = Nested<"supply", Supply> & Nested<"array", ArrayValues>;

/** Every type has a supply and an array in the form, so that what was typed outlasts a change of type and back. */
type ChargerValues = OwnValues & Sources;

export type ChargerDraft = Draft<Charger, ChargerValues>;

const NO_SUPPLY: Supply = { ...CABLE_DEFAULTS, voltage: 12 };

function flattened<Given extends Pick<Charger, "supply" | "array">>({
  supply,
  array,
  ...own
}: Given): Omit<Given, "supply" | "array"> & Sources {
  return {
    ...own,
    ...nest("supply", supply ?? NO_SUPPLY),
    ...nest("array", array ?? NO_ARRAY),
  };
}

export function newCharger({ system }: Plan): ChargerValues {
  return newRow(system.id, {
    ...flattened(CHARGER_DEFAULTS),
    outputA: null,
    outputV: system.voltage,
  });
}

function startsOfType(type: Charger["type"]): Partial<ChargerValues> {
  const { supply, ...own } = CHARGER_STARTS[type];
  return { ...own, ...(supply && nest("supply", supply)) };
}

/** Sets each maker's fuse from what it is now and from the attached product's. */
function withMakerFuses(
  charger: Charger,
  fuseOf: (ownA: number | null, productA: number | null) => number | null,
): Charger {
  const { componentId, makerFuseA, supply } = charger;
  const product = findComponent(componentId);
  return {
    ...charger,
    makerFuseA: fuseOf(makerFuseA, product?.makerFuseA ?? null),
    supply: supply && {
      ...supply,
      makerFuseA: fuseOf(supply.makerFuseA, product?.supplyFuseA ?? null),
    },
  };
}

export const CHARGER: RowKind<Charger, ChargerValues> = {
  ...placeIn("chargers"),
  feedOf: feedOfCharger,

  // The form leaves a product's fuses out, so that they go when it is detached.
  valuesOf: (charger) =>
    flattened(
      withMakerFuses(charger, (ownA, productA) =>
        ownA === productA ? null : ownA,
      ),
    ),

  rowOf(values, plan) {
    const [supply, rest] = unnest<Supply, object>("supply", values);
    const [panels, own] = unnest<ArrayValues, OwnValues>("array", rest);
    const isSolar = own.type === "solar";
    const array = isSolar ? wholeArrayOf(panels) : null;
    const panelW = array ? wattsIn(array) : own.panelW;
    const charger = {
      ...own,
      // A length that the form does not show must not size a cable once the inverter is gone.
      lengthOneWayM: hasLead(plan, own) ? own.lengthOneWayM : null,
      feed: feedOfCharger(plan, own),
      outputA: own.outputA ?? 0,
      hoursPerDay: own.hoursPerDay ?? 0,
      limited: own.type === "alternator" && own.limited,
      panelW: isSolar ? panelW : null,
      array,
      supply: own.type === "dcdc" ? supply : null,
    };
    const component = findComponent(charger.componentId);
    return component && !isStillCharger(component, charger)
      ? { ...charger, componentId: null }
      : withMakerFuses(charger, (ownA, productA) => ownA ?? productA);
  },

  rulesOf: (values, plan) => ({
    outputA: RULES.amps,
    outputV: RULES.volts,
    ...hoursRules(plan, values),
    ...(hasLead(plan, values) && cableRules(plan)),
    ...(values.type === "solar" && {
      panelW: { ...RULES.watts, optional: true },
      ...arrayRules(plan),
    }),
    ...(values.type === "dcdc" && nest("supply", cableRules(plan))),
  }),

  startsOf({ type }, _plan, stored) {
    if (stored?.type === type) return {};
    const starts = startsFor(
      startsOfType(type),
      flattened(CHARGER_DEFAULTS),
      stored && { values: stored, starts: startsOfType(stored.type) },
    );
    // No hours of sun are right everywhere, and another type's hours say nothing of them.
    return type === "solar"
      ? { ...starts, hoursPerDay: null, otherHoursPerDay: null }
      : starts;
  },

  fieldsOf(component, _values, { system }, cable) {
    if (component.category !== "charger") {
      const fields = cableFieldsOf(component);
      return cable === "supply" ? nest(cable, fields) : fields;
    }
    return {
      ...chargerFieldsOf(component, system.voltage),
      makerFuseA: null,
      ...nest("supply", { ...supplyFieldsOf(component), makerFuseA: null }),
      ...nest("array", arrayFieldsOf(component)),
    };
  },
};
