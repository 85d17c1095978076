import { facts, type Words } from "i18n/words";
import {
  capOf,
  COPPER_RESISTIVITY,
  CUT_OFF_SHARE,
  INVERTER_EFFICIENCY,
  isSlow,
  LABEL_C,
  RISE_PER_DEGREE,
  SAFETY_FACTOR,
  STRING_FUSE_FACTOR,
  SUPPLY_FACTOR,
  type CircuitResult,
  type FusedCircuit,
  type LengthUnit,
  type Run,
  type SizedCircuit,
} from "sizing";
import {
  coldVoltageText,
  decidedByText,
  fuseLabel,
  fuseRatingText,
  fuseText,
  requirementText,
  stringFuseRatingText,
  totalDropText,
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
  how: how.filter((line): line is string => Boolean(line)),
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
    case "inverter":
    case "converter": {
      const power =
        basis.kind === "converter"
          ? `${amps(basis.converter.outputA)} × ${volts(basis.converter.outputV)}`
          : amount(basis.powerW, "W");
      const figures = {
        voltage: volts(CUT_OFF_SHARE * voltage),
        efficiency: percent(100 * INVERTER_EFFICIENCY),
      };
      return [
        t(`working.basisOf.${basis.kind}`, figures),
        `${power} ÷ (${number(INVERTER_EFFICIENCY)} × ${figures.voltage})`,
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
        basis.hasCutOff && t("working.basisOf.worstCase"),
      ];
    case "supply": {
      const losslessA = (basis.outputA * basis.systemV) / voltage;
      return [
        t("working.basisOf.supply"),
        basis.makerFuseA === null
          ? `${number(SUPPLY_FACTOR)} × ${amps(basis.outputA)} × ${volts(basis.systemV)} ÷ ${volts(voltage)}`
          : t("working.basisOf.supplyByFuse", {
              fuse: amps(basis.makerFuseA),
              least: amps(losslessA),
              most: amps(SUPPLY_FACTOR * losslessA),
            }),
      ];
    }
    case "array":
      return [
        t("working.basisOf.array"),
        `${basis.array.strings} × ${amps(basis.array.iscA)}`,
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
      !run.needsFuse &&
        t("working.array.workingV", { voltage: volts(run.voltage) }),
      t("working.minAreaFormula"),
      lengthUnit !== "m" &&
        `${length(lengthOneWayM, lengthUnit)} = ${length(lengthOneWayM, "m")}`,
      `${roundTrip(words, run, areaFor.currentA)} ÷ (${volts(run.voltage)} × ${percent(areaFor.limitPct, 2)})`,
      cables > 1 && t("working.areaShared", { cables }),
    ),
  ];
}

function arraySteps(words: Words, { basis }: Run): WorkingStep[] {
  if (basis.kind !== "array") return [];
  const { t, amps, volts, number } = words;
  const { array, figures } = basis;
  const voltage = coldVoltageText(words, figures);
  return [
    step(
      t("working.array.coldV"),
      voltage,
      `${array.series} × ${volts(array.vocV)} × (1 + ${number(RISE_PER_DEGREE, 3)} × ${number(LABEL_C - array.coldestC)})`,
      t("working.array.coldHow", { limit: volts(array.maxInputV) }),
    ),
    figures.needsStringFuses
      ? step(
          t("working.array.stringFuses"),
          stringFuseRatingText(words, basis),
          t("working.array.stringFuseHow", {
            current: amps(STRING_FUSE_FACTOR * array.iscA),
            voltage,
          }),
        )
      : step(
          t("working.array.stringFuses"),
          t("circuit.noFuse"),
          t("working.array.noStringFuse"),
        ),
  ];
}

function protectionSteps(words: Words, circuit: FusedCircuit): WorkingStep[] {
  const { t, amps } = words;
  const { run, cables, fuseCount, breakerA } = circuit;
  const source = run.ownFuseA === null ? circuit.fuseSource : "installed";
  const isFloored =
    source === "table" &&
    run.leastFuseA > circuit.designA &&
    circuit.fuseA * fuseCount >= run.leastFuseA;
  const figures = {
    current: amps((isFloored ? run.leastFuseA : circuit.designA) / fuseCount),
  };
  const fuse = step(
    fuseLabel(words, circuit),
    fuseRatingText(words, circuit),
    (isFloored || (run.needsBoltedFuse && source === "table")) &&
      t(`working.fuseFloor.${run.needsBoltedFuse ? "bolted" : "behind"}`, {
        current: amps(run.leastFuseA),
      }),
    t(`working.fuseSource.${source}`, figures),
    cables > 1 && t(fuseCount > 1 ? "working.fuseEach" : "working.fuseForAll"),
    isSlow(circuit.fuse) && t("working.slowFuse"),
    fuseText(words, circuit),
  );
  if (circuit.fuseComponent || source === "installed") return [fuse];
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
  const { run, chosenSize, cables, dropV } = circuit;
  const area = words.amount(chosenSize.areaMm2 * cables, "mm²", 2);
  return [
    step(
      t("circuit.wire"),
      wireText(words, circuit),
      t("working.carries", {
        ampacity: amps(circuit.ampacityA),
        table: amps(chosenSize.ampacityA),
      }),
      capOf(chosenSize, run) === circuit.ampacityA &&
        t("working.capped", { current: amps(circuit.ampacityA) }),
      t(
        `working.${run.isMotor ? "mustCoverFuse" : run.needsFuse ? "mustCover" : "array.mustCover"}`,
      ),
      `${decidedByText(words, circuit)}.`,
    ),
    dropV === null
      ? step(t("circuit.drop"), volts(null), t("working.noLength"))
      : step(
          t("circuit.drop"),
          facts(volts(dropV), percent(circuit.dropPct)),
          `${roundTrip(words, run, run.dropCurrentA)} ÷ ${area}`,
          totalDropText(words, circuit),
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
            t(run.needsFuse ? "working.design" : "working.array.design"),
            amps(circuit.designA),
            `${number(SAFETY_FACTOR)} × `.repeat(run.needsFuse ? 1 : 2) +
              current,
          ),
        ]),
    ...areaSteps(words, circuit, lengthUnit),
    ...(circuit.fuse ? protectionSteps(words, circuit) : []),
    ...(circuit.chosenSize ? wireSteps(words, circuit) : []),
    ...arraySteps(words, run),
  ];
}
