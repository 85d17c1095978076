import { nest, unnest, type Nested } from "components/form/nested";
import type { Rules } from "components/form/useForm";
import type { Words } from "i18n";
import { cableRules } from "screens/cable/cableForm";
import { RULES } from "screens/editing/rules";
import {
  CABLE_DEFAULTS,
  getOrCompute,
  panelFaultOf,
  RANGES,
  wattsIn,
  type Plan,
  type SolarArray,
} from "sizing";
import type { NumberRule } from "utils/readNumber";

/** They start empty, the counts too: a default would store a half-filled array as a smaller one. */
const NEEDED = [
  "unitW",
  "vocV",
  "iscA",
  "series",
  "strings",
  "maxInputV",
] as const;
type Needed = (typeof NEEDED)[number];

export type ArrayValues = Omit<SolarArray, Needed> &
  Record<Needed, number | null>;
type InForm = Nested<"array", ArrayValues>;

export const NO_PANELS = {
  ...CABLE_DEFAULTS,
  unitW: null,
  vocV: null,
  iscA: null,
  seriesFuseA: null,
  series: null,
  strings: null,
  coldestC: -20,
};

export const NO_ARRAY: ArrayValues = {
  ...NO_PANELS,
  maxInputV: null,
  maxInputA: null,
};

const arrays = new WeakMap<InForm, ArrayValues>();

/** Each field's check asks for it, on every key. */
export const arrayIn = (values: InForm): ArrayValues =>
  getOrCompute(
    arrays,
    values,
    () => unnest<ArrayValues, unknown>("array", values)[0],
  );

export const ARRAY_KEYS = Object.keys(
  nest("array", NO_ARRAY),
) as (keyof InForm)[];

/** The controller's limits do not count, since the library fills them in unasked. */
export function isBegun(array: ArrayValues): boolean {
  const { unitW, vocV, iscA, seriesFuseA, series, strings } = array;
  return [
    unitW,
    vocV,
    iscA,
    seriesFuseA,
    series,
    strings,
    array.lengthOneWayM,
  ].some((value) => value !== null);
}

export function wholeArrayOf(array: ArrayValues): SolarArray | null {
  return NEEDED.some((key) => array[key] === null)
    ? null
    : (array as SolarArray);
}

/** Each refusal stands at the field that is most likely wrong. */
function refusalOf(
  key: Needed,
  array: ArrayValues,
  { t, amount }: Words,
): string | null {
  const { unitW, vocV, iscA, series, strings } = array;
  if (array[key] === null) return isBegun(array) ? t("input.missing") : null;
  if (!unitW || !vocV || !iscA) return null;
  const fault = panelFaultOf({ unitW, vocV, iscA });
  if (fault && key === (fault === "swapped" ? "iscA" : "unitW"))
    return t(`array.fault.${fault}`, { power: amount(vocV * iscA, "W", 0) });
  const totalW = series && strings ? wattsIn({ unitW, series, strings }) : 0;
  return key === "strings" && totalW > RANGES.powerW.max
    ? t("array.fault.tooLarge", { power: amount(RANGES.powerW.max, "W") })
    : null;
}

export function arrayRules(plan: Plan): Rules<InForm> {
  const needed = (
    key: Needed,
    rule: NumberRule,
  ): Rules<InForm>["array.unitW"] => ({
    ...rule,
    optional: true,
    check: (values, words) => refusalOf(key, arrayIn(values), words),
  });
  const count = { range: RANGES.count, unit: "count" } as const;
  return {
    ...(nest("array", cableRules(plan)) as object),
    ...nest("array", {
      unitW: needed("unitW", RULES.watts),
      vocV: needed("vocV", { range: RANGES.panelV, unit: "V" }),
      iscA: needed("iscA", { range: RANGES.panelA, unit: "A" }),
      series: needed("series", count),
      strings: needed("strings", count),
      maxInputV: needed("maxInputV", { range: RANGES.controllerV, unit: "V" }),
      seriesFuseA: { ...RULES.amps, optional: true },
      maxInputA: { ...RULES.amps, optional: true },
      coldestC: { range: RANGES.arrayColdestC, unit: "°C" },
    } as const),
  };
}
