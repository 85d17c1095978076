import { facts, type Words } from "i18n/words";
import {
  COPPER_RESISTIVITY,
  CUT_OFF_SHARE,
  INVERTER_EFFICIENCY,
  isSharedCable,
  isSlow,
  SAFETY_FACTOR,
  SUPPLY_FACTOR,
  type CircuitResult,
  type LengthUnit,
  type Run,
  type SizedCircuit,
} from "sizing";
import {
  fuseLabel,
  fuseRatingText,
  fuseText,
  requirementText,
  wireText,
} from "./cables";

export interface WorkingStep {
  label: string;
  value: string;
  how: string[];
}

const step = (
  label: string,
  value: string,
  ...how: (string | false)[]
): WorkingStep => ({
  label,
  value,
  how: how.filter((line) => line !== false),
});

function currentLines(
  { t, amount, amps, volts, number, percent }: Words,
  { basis, voltage }: Run,
): (string | false)[] {
  switch (basis.kind) {
    case "power":
    case "startUp":
      return [
        basis.kind === "startUp" && t("working.basisOf.startUp"),
        `${amount(basis.powerW, "W")} ÷ ${volts(voltage)}`,
      ];
    case "inverter": {
      const figures = {
        voltage: volts(CUT_OFF_SHARE * voltage),
        efficiency: percent(100 * INVERTER_EFFICIENCY),
      };
      return [
        t("working.basisOf.inverter", figures),
        `${amount(basis.powerW, "W")} ÷ (${number(INVERTER_EFFICIENCY)} × ${figures.voltage})`,
      ];
    }
    case "loads":
      return [
        t("working.basisOf.loads"),
        basis.startUpA > 0 &&
          t("working.basisOf.oneStarts", {
            running: amps(basis.runningA),
            extra: amps(basis.startUpA),
          }),
      ];
    case "supply":
      return [
        t("working.basisOf.supply"),
        `${number(SUPPLY_FACTOR)} × ${amps(basis.outputA)} × ${volts(basis.systemV)} ÷ ${volts(voltage)}`,
      ];
    default:
      return [t(`working.basisOf.${basis.kind}`)];
  }
}

/** "2 × 5 m × 10 A × 0.0172", which both the area and the drop start from. */
function roundTrip(
  { length, amps, number }: Words,
  { lengthOneWayM }: Run,
  currentA: number,
): string {
  return `2 × ${length(lengthOneWayM, "m")} × ${amps(currentA)} × ${number(COPPER_RESISTIVITY, 4)}`;
}

function areaSteps(
  words: Words,
  { run, minAreaMm2, areaFor, cables }: CircuitResult,
  lengthUnit: LengthUnit,
): WorkingStep[] {
  const { t, percent, volts, length } = words;
  const { lengthOneWayM } = run;
  if (lengthOneWayM === null) return [];
  return [
    step(
      t("working.limit"),
      percent(run.limitPct, 2),
      t(`working.limitSource.${run.limitSource}`),
    ),
    step(
      t("working.minArea"),
      words.amount(minAreaMm2, "mm²", 2),
      areaFor.currentA !== run.dropCurrentA && t("working.chargersDecide"),
      t("working.minAreaFormula"),
      lengthUnit !== "m" &&
        `${length(lengthOneWayM, lengthUnit)} = ${length(lengthOneWayM, "m")}`,
      `${roundTrip(words, run, areaFor.currentA)} ÷ (${volts(run.voltage)} × ${percent(areaFor.limitPct, 2)})`,
      cables > 1 && t("working.areaShared", { cables }),
    ),
  ];
}

function protectionSteps(words: Words, circuit: SizedCircuit): WorkingStep[] {
  const { t, amps } = words;
  const { run, cables, fuseCount, breakerA } = circuit;
  const source = run.pickedFuse
    ? "picked"
    : run.makerFuseA === null
      ? "table"
      : isSharedCable(run.subject)
        ? "chosen"
        : "maker";
  const figures = { current: amps(circuit.designA / fuseCount) };
  const fuse = step(
    fuseLabel(words, circuit),
    fuseRatingText(words, circuit),
    t(`working.fuseSource.${source}`, figures),
    cables > 1 && t(fuseCount > 1 ? "working.fuseEach" : "working.fuseForAll"),
    isSlow(circuit.fuse) && t("working.slowFuse"),
    fuseText(words, circuit),
  );
  if (circuit.fuseComponent) return [fuse];
  return [
    fuse,
    step(
      t("library.category.breaker"),
      amps(breakerA),
      t(
        `working.breakerSource.${breakerA === null ? "none" : source === "table" ? "table" : "within"}`,
        figures,
      ),
      breakerA !== null && requirementText(words, circuit.fuse),
    ),
  ];
}

function wireSteps(words: Words, circuit: SizedCircuit): WorkingStep[] {
  const { t, amps, volts, percent } = words;
  const { run, chosenSize, cables, dropV, totalDropPct } = circuit;
  const area = words.amount(chosenSize.areaMm2 * cables, "mm²", 2);
  return [
    step(
      t("circuit.wire"),
      wireText(words, circuit),
      t("working.carries", {
        ampacity: amps(circuit.ampacityA),
        table: amps(chosenSize.ampacityA),
      }),
      t(run.isMotor ? "working.mustCoverFuse" : "working.mustCover"),
      `${t(`circuit.decidedBy.${circuit.decidedBy}`)}.`,
    ),
    dropV === null
      ? step(t("circuit.drop"), volts(null), t("working.noLength"))
      : step(
          t("circuit.drop"),
          facts(volts(dropV), percent(circuit.dropPct)),
          `${roundTrip(words, run, run.dropCurrentA)} ÷ ${area}`,
          totalDropPct !== null &&
            t("circuit.total", { drop: percent(totalDropPct) }),
        ),
  ];
}

/** How a run was sized, step by step and with the user's own numbers. */
export function workingSteps(
  words: Words,
  circuit: CircuitResult,
  lengthUnit: LengthUnit,
): WorkingStep[] {
  const { t, amps, number } = words;
  const { run } = circuit;
  const current = amps(run.currentA);
  return [
    step(
      t("working.current"),
      current,
      ...currentLines(words, run),
      run.isMotor && t("working.motor"),
    ),
    ...(run.isMotor
      ? []
      : [
          step(
            t("working.design"),
            amps(circuit.designA),
            `${number(SAFETY_FACTOR)} × ${current}`,
          ),
        ]),
    ...areaSteps(words, circuit, lengthUnit),
    ...(circuit.chosenSize
      ? [...protectionSteps(words, circuit), ...wireSteps(words, circuit)]
      : []),
  ];
}
