import {
  componentName,
  facts,
  fuseRatingText,
  surroundingsText,
  totalDropText,
  wireText,
  type Words,
} from "i18n";
import type { ListedCable, SizedCircuit } from "sizing";
import { fusesText, wireKindText } from "../phrases";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";

/** What stands beside one run, as it is now. A text that does not apply is empty. */
export interface RunLabels {
  fuse: string;
  fuseName: string;
  /** It was installed with none, and is drawn so. */
  isUnfused: boolean;
  gauge: string;
  length: string;
  remarks: string;
  /** The parts that an installed run is to get. */
  toBuy: string;
  hasProblem: boolean;
}

function dropText(words: Words, circuit: SizedCircuit): string {
  const { t } = words;
  if (circuit.dropPct === null) return t("documents.noLength");
  return facts(
    `${t("circuit.drop")} ${words.percent(circuit.dropPct)}`,
    totalDropText(words, circuit),
  );
}

/** A new run is drawn as the screens show it, and may need other parts once a cable before it is replaced. */
function toBuyText(
  words: Words,
  { present, circuit, hasWire, hasFuse }: ListedCable,
): string {
  const isToSay = (text: typeof wireText): boolean =>
    present.run.isInstalled || text(words, circuit) !== text(words, present);
  const parts =
    circuit.chosenSize &&
    facts(
      !hasWire && isToSay(wireText) && wireText(words, circuit),
      circuit.fuse &&
        !hasFuse &&
        isToSay(fuseRatingText) &&
        fuseRatingText(words, circuit),
    );
  return parts ? words.t("documents.toBuyParts", { parts }) : "";
}

export function labelsOf(source: Source, cable: ListedCable): RunLabels {
  const { words, plan } = source;
  const { t } = words;
  const circuit = cable.present;
  const { run, chosenSize } = circuit;
  const product = run.givenWire?.component;
  const isUnfused = run.needsFuse && run.ownFuseA === 0;
  const toBuy = toBuyText(words, cable);
  return {
    fuse: isUnfused ? t("documents.noFuse") : fuseRatingText(words, circuit),
    fuseName: circuit.chosenSize ? fusesText(words, circuit) : "",
    isUnfused,
    gauge: chosenSize ? wireText(words, circuit) : "",
    length:
      run.lengthOneWayM === null
        ? ""
        : words.length(run.lengthOneWayM, plan.system.lengthUnit),
    remarks: facts(
      circuit.chosenSize
        ? facts(dropText(words, circuit), wireKindText(source, circuit))
        : t("documents.notSized"),
      surroundingsText(words, run),
      product && componentName(product),
      cable.hasWire && !toBuy && t("documents.there"),
    ),
    toBuy,
    hasProblem: circuit.status !== "ok",
  };
}

/** Red where they say that the run has no size. */
export function remarksOf({ gauge, remarks, toBuy }: RunLabels): Paragraph[] {
  return [
    [gauge ? "detail" : "alert", remarks],
    ["note", toBuy],
  ];
}
