import { atLeast, roundUp } from "sizing/arithmetic";
import { isControllerFull } from "sizing/charging/controllers";
import type { Component } from "sizing/model/component";
import { OTHER_DEVICE } from "sizing/model/defaults";
import { inRange, RANGES } from "sizing/model/limits";
import type { SolarArray } from "sizing/model/records";
import { measureArray, panelsIn, wattsIn } from "sizing/solar/array";
import { checkArray } from "sizing/solar/arrayChecks";
import type { NodeOf } from "./converters";
import { when, type Cure, type FixStep } from "./steps";

type Arrangement = Pick<SolarArray, "series" | "strings">;

interface Controller extends Pick<SolarArray, "maxInputV" | "maxInputA"> {
  outputA: number;
  product?: Component;
}

/** The highest inputs that solar controllers are commonly sold with. */
const SOLD_V = [100, 150, 250, 450, 600];
const INPUT_STEP_A = 5;
const MOST_ARRANGEMENTS = 2;

/** Of the same panels. More in series need less copper and fewer fuses, so they lead. */
function workingArrangements(
  { subject, voltage, cable }: NodeOf<"array">,
  { maxInputV, maxInputA }: Omit<Controller, "outputA">,
): Arrangement[] {
  return Array.from({ length: RANGES.count.max }, (_, index) => ({
    series: panelsIn(cable) / (index + 1),
    strings: index + 1,
  })).filter((arrangement) => {
    if (!inRange(arrangement.series, RANGES.count)) return false;
    const tried = { ...cable, ...arrangement, maxInputV, maxInputA };
    return !checkArray(subject, tried, measureArray(tried, voltage)).length;
  });
}

export function arrangementCures(node: NodeOf<"array">): Cure[] {
  return workingArrangements(node, node.cable)
    .filter(({ series }) => series !== node.cable.series)
    .slice(0, MOST_ARRANGEMENTS)
    .map((arrangement) => when(true, node, "arrange", arrangement));
}

/** The smallest first, and none that would pass less of these panels. */
function libraryControllers(
  { cable, charger, voltage }: NodeOf<"array">,
  components: readonly Component[],
): Controller[] {
  const panelW = wattsIn(cable);
  return components
    .flatMap((product) => {
      const { ratingA: outputA, maxInputV, maxInputA = null } = product;
      return outputA && maxInputV && product.systemVoltages?.includes(voltage)
        ? { outputA, maxInputV, maxInputA, product }
        : [];
    })
    .filter(
      ({ outputA }) =>
        atLeast(outputA, charger.outputA) ||
        !isControllerFull(panelW, outputA, voltage),
    )
    .sort((a, b) => a.outputA - b.outputA);
}

function controllerSteps(
  node: NodeOf<"array">,
  { outputA, maxInputV, maxInputA, product }: Controller,
  arrangement: Arrangement,
): Cure {
  const neededA =
    INPUT_STEP_A *
    roundUp((arrangement.strings * node.cable.iscA) / INPUT_STEP_A);
  const charger = {
    subject: { kind: "charger", id: node.charger.id },
    changes: {
      ...OTHER_DEVICE,
      outputA,
      outputV: node.voltage,
      componentId: product?.id ?? null,
    },
  } as const;
  const step: FixStep = {
    kind: product ? "controller" : "anyController",
    subject: node.subject,
    changes: { maxInputV, maxInputA: product ? maxInputA : neededA },
    also: { edits: [charger] },
    productName: product?.name,
  };
  const isOther = arrangement.series !== node.cable.series;
  return [step, ...when(isOther, node, "arrange", arrangement)];
}

/** The first of these controllers that takes the panels as they are wired, and the first that takes them in any way. */
function controllerCures(
  node: NodeOf<"array">,
  controllers: readonly Controller[],
): { asWired?: Cure; inAnyWay?: Cure } {
  const cures = controllers.flatMap((controller) =>
    workingArrangements(node, controller).map((arrangement) =>
      controllerSteps(node, controller, arrangement),
    ),
  );
  return {
    asWired: cures.find((cure) => cure.length === 1),
    inAnyWay: cures[0],
  };
}

/** Other arrangements, then a library controller. Where none takes them as they are wired, what to look for in one. */
export function arrayCures(
  node: NodeOf<"array">,
  components: readonly Component[],
): Cure[] {
  const arrangements = arrangementCures(node);
  const known = controllerCures(node, libraryControllers(node, components));
  if (known.asWired) return [...arrangements, known.asWired];
  const { outputA } = node.charger;
  const other = controllerCures(
    node,
    SOLD_V.map((maxInputV) => ({ outputA, maxInputV, maxInputA: null })),
  );
  return [
    ...(arrangements.length > 0
      ? arrangements
      : [known.inAnyWay ?? other.inAnyWay ?? []]),
    other.asWired ?? [],
  ];
}
