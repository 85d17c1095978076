import {
  componentName,
  facts,
  findingHeadline,
  fuseNameText,
  fuseRatingText,
  surroundingsText,
  wireText,
  type Words,
} from "i18n";
import {
  findingsAbout,
  problemsIn,
  type Subject,
  type CircuitResult,
  type Finding,
  type SizedCircuit,
} from "sizing";
import { temperatureText } from "../phrases";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";

/** What stands beside one run. A text that does not apply is empty. */
export interface RunLabels {
  fuse: string;
  fuseName: string;
  gauge: string;
  length: string;
  remarks: string;
  hasProblem: boolean;
}

export function alertsOf(
  words: Words,
  findings: readonly Finding[],
): Paragraph[] {
  return problemsIn(findings).map((found) => [
    "alert",
    findingHeadline(words, found),
  ]);
}

export function alertsAbout(
  { words, evaluation }: Source,
  subject: Subject,
): Paragraph[] {
  return alertsOf(words, findingsAbout(evaluation.findings, subject));
}

function dropText({ t, percent }: Words, circuit: SizedCircuit): string {
  const { dropPct, totalDropPct } = circuit;
  if (dropPct === null) return t("documents.noLength");
  return facts(
    `${t("circuit.drop")} ${percent(dropPct)}`,
    totalDropPct !== null &&
      t("circuit.total", { drop: percent(totalDropPct) }),
  );
}

/** Where the fuses of a split run go decides whether its cables are protected. */
function fusesText(words: Words, circuit: SizedCircuit): string {
  return facts(
    fuseNameText(words, circuit),
    circuit.fuse &&
      circuit.cables > 1 &&
      words.t(
        circuit.fuseCount > 1 ? "documents.fuseEach" : "documents.fuseShared",
      ),
  );
}

export function labelsOf(
  { words, plan: { system } }: Source,
  circuit: CircuitResult,
): RunLabels {
  const { run, chosenSize } = circuit;
  const product = run.givenWire?.component;
  return {
    fuse: fuseRatingText(words, circuit),
    fuseName: circuit.chosenSize ? fusesText(words, circuit) : "",
    gauge: chosenSize ? wireText(words, circuit) : "",
    length:
      run.lengthOneWayM === null
        ? ""
        : words.length(run.lengthOneWayM, system.lengthUnit),
    remarks: facts(
      circuit.chosenSize
        ? dropText(words, circuit)
        : words.t("documents.notSized"),
      chosenSize &&
        chosenSize.insulation !== system.insulation &&
        temperatureText(words, chosenSize),
      surroundingsText(words, run),
      product && componentName(product),
    ),
    hasProblem: circuit.status !== "ok",
  };
}

/** Red where they say that the run has no size. */
export function remarksOf({ gauge, remarks }: RunLabels): Paragraph {
  return [gauge ? "detail" : "alert", remarks];
}
