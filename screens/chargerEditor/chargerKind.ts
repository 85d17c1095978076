import {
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
import {
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  CHARGER_STARTS,
  feedOfCharger,
  hasLead,
  type Charger,
  type Plan,
  type Supply,
} from "sizing";
import { newRow } from "store";

type OwnValues = Omit<Charger, "supply" | "outputA" | "hoursPerDay"> & {
  hoursPerDay: number | null;
  outputA: number | null;
};

/** Every type has a supply in the form, so that what was typed outlasts a change of type and back. */
export type ChargerValues = OwnValues & Nested<"supply", Supply>;

const NO_SUPPLY: Supply = { ...CABLE_DEFAULTS, voltage: 12 };

function flattened<Given extends { supply?: Supply | null }>({
  supply,
  ...own
}: Given): Omit<Given, "supply"> & Nested<"supply", Supply> {
  return { ...own, ...nest("supply", supply ?? NO_SUPPLY) };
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

export const CHARGER: RowKind<Charger, ChargerValues> = {
  ...placeIn("chargers"),
  valuesOf: flattened,
  feedOf: feedOfCharger,

  rowOf(values, plan) {
    const [supply, own] = unnest<Supply, OwnValues>("supply", values);
    const charger = {
      ...own,
      // A length that the form does not show must not size a cable once the inverter is gone.
      lengthOneWayM: hasLead(plan, own) ? own.lengthOneWayM : null,
      feed: feedOfCharger(plan, own),
      outputA: own.outputA ?? 0,
      hoursPerDay: own.hoursPerDay ?? 0,
      panelW: own.type === "solar" ? own.panelW : null,
      supply: own.type === "dcdc" ? supply : null,
    };
    const component = findComponent(charger.componentId);
    return component && !isStillCharger(component, charger)
      ? { ...charger, componentId: null }
      : charger;
  },

  rulesOf: (values, plan) => ({
    outputA: RULES.amps,
    outputV: RULES.volts,
    ...hoursRules(plan, values),
    ...(hasLead(plan, values) && cableRules(plan)),
    ...(values.type === "solar" && {
      panelW: { ...RULES.watts, optional: true },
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
      ...nest("supply", supplyFieldsOf(component)),
    };
  },
};
