import { freeName } from "utils/names";
import { facts, sentences, type Words } from "i18n/words";
import {
  isAboutWiring,
  isCable,
  isSameSubject,
  type ConverterNames,
  type Finding,
  type Fix,
  type FixStep,
  type Plan,
  type Voltage,
} from "sizing";
import { fuseRatingText, insulationText, wireText } from "./cables";
import { subjectName } from "./records";

/** "12 V converter" and "12 V fuse block", numbered where the plan has one of that name. */
export function converterNames(
  { t, volts }: Words,
  { system }: Plan,
  voltage: Voltage,
): ConverterNames {
  const free = (kind: keyof ConverterNames): string => {
    const name = t(`fixes.names.${kind}`, { voltage: volts(voltage) });
    return freeName(system.blocks, (n) => (n > 1 ? `${name} ${n}` : name), 1);
  };
  return { converter: free("converter"), block: free("block") };
}

function stepText(
  words: Words,
  fix: Fix,
  found: Finding,
  { kind, subject, changes }: FixStep,
): string {
  const { t } = words;
  const name = isSameSubject(subject, found.subject)
    ? undefined
    : subjectName(words, fix.plan, subject);
  const plain = t(`fixes.${kind}`, {
    cables: changes.cables,
    limit: words.percent(changes.dropLimitPct ?? null),
  });
  const text = !name
    ? plain
    : kind === "batteryFeed"
      ? t("fixes.feedOther", { name })
      : `${plain} (${name})`;
  return changes.lengthOneWayM
    ? t("fixes.overLength", {
        fix: text,
        length: words.length(changes.lengthOneWayM, fix.plan.system.lengthUnit),
      })
    : text;
}

export function fixStepsText(words: Words, fix: Fix, found: Finding): string {
  return facts(...fix.edits.map((step) => stepText(words, fix, found, step)));
}

/** With its result: "Split into 2 cables: 2 × 50 mm², 2 × 200 A". */
export function fixText(words: Words, fix: Fix, found: Finding): string {
  const steps = fixStepsText(words, fix, found);
  const { circuit } = fix;
  if (!circuit?.chosenSize) return steps;
  // The app's wire can be the same size as the user's, and better only by its insulation.
  const { standard, insulation } = circuit.chosenSize;
  const saysInsulation =
    insulation === "marine" && fix.edits.some(({ kind }) => kind === "appWire");
  const wire = sentences(
    wireText(words, circuit),
    saysInsulation && `(${insulationText(words, standard, insulation)})`,
  );
  return words.t("fixes.withResult", {
    fix: steps,
    result: `${wire}, ${fuseRatingText(words, circuit)}`,
  });
}

/** What is left to say of a run that no fix can size. */
export function beyondFixText({ t }: Words, found: Finding): string {
  if (
    found.severity === "note" ||
    found.code === "fuseTooSmall" ||
    !isAboutWiring(found) ||
    !isCable(found.subject)
  )
    return "";
  return sentences(
    t("findings.noSizeFits.beyond"),
    found.code === "noSizeFits" &&
      found.mayRaiseVoltage &&
      t("findings.noSizeFits.higherVoltage"),
  );
}
