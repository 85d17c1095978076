import {
  COPPER_RESISTIVITY,
  SAFETY_FACTOR,
  type CircuitResult,
  type LengthUnit,
  type SizedCircuit,
} from "sizing";
import { requirementText, fuseText } from "./records";
import { facts, type Words } from "i18n/words";

export interface WorkingStep {
  label: string;
  value: string;
  how: string[];
}

/** "2 × 5 m × 10 A × 0.0172", which both the area and the drop start from. */
function roundTrip(
  { length, amps, number }: Words,
  { run }: CircuitResult,
): string {
  return `2 × ${length(run.lengthOneWayM, "m")} × ${amps(run.currentA)} × ${number(COPPER_RESISTIVITY, 4)}`;
}

function areaSteps(
  words: Words,
  circuit: CircuitResult,
  lengthUnit: LengthUnit,
): WorkingStep[] {
  const { t, percent, volts, length } = words;
  const { lengthOneWayM, limitPct, limitSource, voltage } = circuit.run;
  if (lengthOneWayM === null) return [];
  const limit = percent(limitPct, 2);
  return [
    {
      label: t("working.limit"),
      value: limit,
      how: [t(`working.limitSource.${limitSource}`)],
    },
    {
      label: t("working.minArea"),
      value: words.amount(circuit.minAreaMm2, "mm²", 2),
      how: [
        t("working.minAreaFormula"),
        ...(lengthUnit === "m"
          ? []
          : [
              `${length(lengthOneWayM, lengthUnit)} = ${length(lengthOneWayM, "m")}`,
            ]),
        `${roundTrip(words, circuit)} ÷ (${volts(voltage)} × ${limit})`,
      ],
    },
  ];
}

function sizeSteps(words: Words, circuit: SizedCircuit): WorkingStep[] {
  const { t, amps, volts, percent } = words;
  const { run, chosenSize, breakerA, dropV, totalDropPct } = circuit;
  const figures = {
    current: amps(circuit.designA),
  };
  const fuseSource = run.pickedFuse
    ? "picked"
    : run.makerFuseA === null
      ? "table"
      : "maker";
  const breakerSource =
    breakerA === null ? "none" : fuseSource === "table" ? "table" : "within";
  const area = words.amount(chosenSize.areaMm2, "mm²", 2);
  return [
    {
      label: t("circuit.fuse"),
      value: amps(circuit.fuseA),
      how: [
        t(`working.fuseSource.${fuseSource}`, figures),
        fuseText(words, run, circuit.fuse),
      ],
    },
    {
      label: t("library.category.breaker"),
      value: amps(breakerA),
      how: [
        t(`working.breakerSource.${breakerSource}`, figures),
        ...(breakerA === null ? [] : [requirementText(words, circuit.fuse)]),
      ],
    },
    {
      label: t("circuit.wire"),
      value: words.wire(chosenSize),
      how: [
        t("working.wireCarries", {
          ampacity: amps(circuit.ampacityA),
          table: amps(chosenSize.ampacityA),
        }),
        `${t(`circuit.decidedBy.${circuit.decidedBy}`)}.`,
      ],
    },
    dropV === null
      ? {
          label: t("circuit.drop"),
          value: volts(null),
          how: [t("working.noLength")],
        }
      : {
          label: t("circuit.drop"),
          value: facts(volts(dropV), percent(circuit.dropPct)),
          how: [
            `${roundTrip(words, circuit)} ÷ ${area}`,
            ...(totalDropPct === null
              ? []
              : [t("circuit.total", { drop: percent(totalDropPct) })]),
          ],
        },
  ];
}

/** How a run was sized, step by step and with the user's own numbers. */
export function workingSteps(
  words: Words,
  circuit: CircuitResult,
  currentFrom: string,
  lengthUnit: LengthUnit,
): WorkingStep[] {
  const { t, amps, number } = words;
  const current = amps(circuit.run.currentA);
  return [
    { label: t("working.current"), value: current, how: [currentFrom] },
    {
      label: t("working.design"),
      value: amps(circuit.designA),
      how: [`${number(SAFETY_FACTOR)} × ${current}`],
    },
    ...areaSteps(words, circuit, lengthUnit),
    ...(circuit.chosenSize ? sizeSteps(words, circuit) : []),
  ];
}
