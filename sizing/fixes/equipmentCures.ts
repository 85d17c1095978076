import { CABLE_DEFAULTS, OTHER_DEVICE } from "sizing/model/defaults";
import { inRange, RANGES } from "sizing/model/limits";
import {
  SUPPLY_VOLTAGES,
  type Load,
  type Plan,
  type Voltage,
} from "sizing/model/records";
import { CHARGER_STARTS } from "sizing/model/starts";
import { SUPPLY_FACTOR } from "sizing/wiring/currents";
import { largestRating } from "sizing/wiring/protection";
import type { Run } from "sizing/wiring/run";
import { converterFor, type ConverterNames, type NodeOf } from "./converters";
import { moveTo, sourceOf, when, type Cure } from "./steps";

/** What fixes need from the layers above the rules. */
export interface FixHelp {
  converterNames(voltage: Voltage): ConverterNames;
  fieldsOnVoltage(load: Load, voltage: Voltage): Partial<Load>;
}

/** The outputs that DC-DC chargers are commonly sold with. */
const DCDC_SOLD_A = [10, 15, 20, 25, 30, 40, 50, 60] as const;
/** An alternator gives this share of its rating for hours. */
const ALTERNATOR_SHARE = 0.5;

export function voltageCures(
  plan: Plan,
  node: NodeOf<"load">,
  run: Run,
  madeForV: Voltage,
  help: FixHelp,
): Cure[] {
  const runsOn = when(
    true,
    node,
    "runsOn",
    help.fieldsOnVoltage(node.cable, node.voltage),
  );
  if (madeForV === plan.system.voltage)
    return [moveTo(plan, node, run, sourceOf(node)), runsOn];
  const names = help.converterNames(madeForV);
  const { blocks, edits } = converterFor(
    plan,
    [node.cable.id],
    madeForV,
    names,
  );
  const kind = blocks.length > 0 ? "newConverter" : "feed";
  return [edits.map((edit) => ({ ...edit, kind, also: { blocks } })), runsOn];
}

export function largerConverter(node: NodeOf<"block">, outputA: number): Cure {
  const { converter } = node.cable;
  return when(inRange(outputA, RANGES.currentA), node, "largerConverter", {
    ...OTHER_DEVICE,
    converter: converter && { ...converter, outputA },
  });
}

/** The DC-DC charger's supply takes the way that the alternator's cable had. Its own lead is left to measure. */
export function alternatorCures(node: NodeOf<"charger">): Cure[] {
  const { outputA, lengthOneWayM, routing, engineSpace } = node.cable;
  const voltage = node.voltage === 24 ? 24 : 12;
  const mostA =
    (ALTERNATOR_SHARE * outputA * voltage) / (SUPPLY_FACTOR * node.voltage);
  return [
    when(true, node, "dcdc", {
      ...CABLE_DEFAULTS,
      number: node.cable.number,
      type: "dcdc",
      outputA: largestRating(DCDC_SOLD_A, 0, mostA) ?? DCDC_SOLD_A[0],
      componentId: null,
      supply: {
        ...CABLE_DEFAULTS,
        ...CHARGER_STARTS.dcdc.supply,
        voltage,
        lengthOneWayM,
        routing,
        engineSpace,
      },
    }),
    when(true, node, "limited", { limited: true }),
  ];
}

export function supplyCures(node: NodeOf<"supply">, madeForV: number): Cure[] {
  const voltage = SUPPLY_VOLTAGES.find((each) => each === madeForV);
  const charger = {
    subject: { kind: "charger", id: node.charger.id },
    changes: { ...OTHER_DEVICE, componentId: null },
  } as const;
  return [
    [
      {
        kind: "otherCharger",
        subject: node.subject,
        changes: { makerFuseA: null, voltage: node.cable.voltage },
        also: { edits: [charger] },
      },
    ],
    when(voltage, node, "starter", { voltage }),
  ];
}
