import { facts, sentences, type Words } from "i18n/words";
import {
  currentOf,
  droppedFuseA,
  groupBy,
  isSameSubject,
  type CircuitResult,
  type ConverterNames,
  type Finding,
  type Fix,
  type FixStep,
  type Plan,
  type Subject,
  type Voltage,
} from "sizing";
import { freeName } from "utils/names";
import { bringsText } from "./bankFixes";
import {
  coldVoltageText,
  feedName,
  fuseNameText,
  fuseRatingText,
  insulationText,
  stringFuseRatingText,
  wireText,
} from "./cables";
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

/** `name` is that of the run, where it is not the finding's own. */
function feedText(
  words: Words,
  plan: Plan,
  { feed = "bus", lengthOneWayM }: FixStep["changes"],
  name: string | undefined,
): string {
  const { t } = words;
  const fix = name
    ? t("fixes.feedOther", { name })
    : feed === "bus" || feed === "battery"
      ? t(`fixes.${feed}Feed`)
      : t("fixes.placeFeed", { place: feedName(words, plan, feed) });
  if (!lengthOneWayM) return fix;
  const length = words.length(lengthOneWayM, plan.system.lengthUnit);
  return t("fixes.overLength", { fix, length });
}

function stepText(
  words: Words,
  plan: Plan,
  { kind, subject, changes, also, productName, ratedV }: FixStep,
  name: string | undefined,
): string {
  const { t, amps, volts } = words;
  switch (kind) {
    case "feed":
      return feedText(words, plan, changes, name);
    case "newConverter": {
      const [{ converter = null } = {}, block] = also?.blocks ?? [];
      const fix = t("fixes.newConverter", {
        voltage: volts(converter && converter.outputV),
        current: amps(converter && converter.outputA),
      });
      return block ? t("fixes.withBlock", { fix }) : fix;
    }
    case "runsOn": {
      const load = plan.loads.find(({ id }) => id === subject.id);
      const { madeForV = null } = changes;
      return t("fixes.runsOn", {
        voltage: volts(madeForV),
        current: amps(load && madeForV ? currentOf(load, madeForV) : null),
      });
    }
    case "breaks":
      return t("fixes.breaks", {
        current: words.kiloamps(changes.ownBreakingA ?? 0),
      });
    default:
      return t(
        `fixes.${changes.cables === 1 && kind === "cables" ? "oneCable" : kind}`,
        {
          cables: changes.cables,
          series: changes.series,
          strings: changes.strings,
          product: productName,
          limit: words.percent(changes.dropLimitPct ?? null),
          voltage: volts(
            ratedV ?? changes.voltage ?? changes.maxInputV ?? null,
          ),
          current: amps(
            changes.converter?.outputA ??
              changes.outputA ??
              changes.maxInputA ??
              null,
          ),
          length: words.length(
            changes.lengthOneWayM ?? null,
            plan.system.lengthUnit,
          ),
        },
      );
  }
}

/** What is to buy for a run: "2 × 50 mm², 2 × 200 A". Empty where it has no size. */
function resultText(
  words: Words,
  was: CircuitResult | null,
  now: CircuitResult | null,
): string {
  if (!now?.chosenSize) return "";
  const { basis, givenWire, ownFuseA } = now.run;
  const { standard, insulation } = now.chosenSize;
  // The app's wire can be the same size as the user's, and better only by its insulation.
  const isBetter =
    insulation === "marine" &&
    was?.run.givenWire?.size.insulation === "standard" &&
    was.run.insulation === insulation;
  const wasBlade = was?.findings.some(({ code }) => code === "bladeOnCharger");
  const wire =
    !givenWire?.isInstalled &&
    sentences(
      wireText(words, now),
      isBetter && `(${insulationText(words, standard, insulation)})`,
    );
  const parts =
    basis.kind === "array"
      ? [
          words.t("fixes.whenCold", {
            voltage: coldVoltageText(words, basis.figures),
          }),
          wire,
          basis.figures.stringFuseA &&
            words.t("fixes.stringFuses", {
              fuses: stringFuseRatingText(words, basis),
            }),
        ]
      : [
          wire,
          // A new fuse can have the old one's rating, and be better only by its type.
          ownFuseA === null &&
            facts(
              fuseRatingText(words, now),
              (!wire || wasBlade) && fuseNameText(words, now),
            ),
        ];
  return parts.filter(Boolean).join(", ");
}

/** For each run that a fix changes, its steps. Another run than the finding's is named. */
function stepsByRun(
  words: Words,
  { steps, plan }: Fix,
  found: Finding,
): { subject: Subject; kind: FixStep["kind"]; text: string }[] {
  const groups = groupBy(steps, ({ subject }) => subject.kind + subject.id);
  return [...groups.values()].map((own) => {
    const [{ subject, kind }] = own;
    const name = isSameSubject(subject, found.subject)
      ? undefined
      : subjectName(words, plan, subject);
    const text = facts(...own.map((step) => stepText(words, plan, step, name)));
    return {
      subject,
      kind,
      text: name && kind !== "feed" ? `${text} (${name})` : text,
    };
  });
}

function droppedFuseText({ t, amps }: Words, fix: Fix): string {
  const fuseA = droppedFuseA(fix);
  return fuseA === null ? "" : t("fixes.dropsFuse", { fuse: amps(fuseA) });
}

/** What a fix does, without its results. */
export function fixStepsText(words: Words, fix: Fix, found: Finding): string {
  return facts(
    ...stepsByRun(words, fix, found).map(({ text }) => text),
    droppedFuseText(words, fix),
  );
}

/** Figures after these would read as the converter's, or as what the regulator changes. */
const WITHOUT_RESULT: readonly FixStep["kind"][] = ["newConverter", "limited"];

/** A line for each run, with its own result: "Split into 2 cables: 2 × 50 mm², 2 × 200 A". */
export function fixText(words: Words, fix: Fix, found: Finding): string {
  const { t } = words;
  const resultsOf = (subject: Subject): { before: string; after: string } => {
    const { was = null, now = null } =
      fix.runs.find(
        (run) => run.now && isSameSubject(run.now.run.subject, subject),
      ) ?? {};
    return {
      before: resultText(words, was, was),
      after: resultText(words, was, now),
    };
  };
  const line = (text: string | undefined, result: string): string =>
    t("fixes.withResult", { fix: text, result });
  const changed = stepsByRun(words, fix, found).map((run) => ({
    ...run,
    result: WITHOUT_RESULT.includes(run.kind)
      ? ""
      : resultsOf(run.subject).after,
  }));
  const { before, after } = resultsOf(found.subject);
  const needsOwnLine =
    after !== before &&
    !changed.some(
      ({ subject, result }) => result && isSameSubject(subject, found.subject),
    );
  return [
    ...changed.map(({ text, result }) => (result ? line(text, result) : text)),
    needsOwnLine &&
      after &&
      line(subjectName(words, fix.plan, found.subject), after),
    droppedFuseText(words, fix),
    bringsText(words, fix.brings),
  ]
    .filter(Boolean)
    .join("\n");
}

/** What is left to say of a run that no number of cables can size. */
export function beyondFixText({ t }: Words, found: Finding): string {
  return sentences(
    t("findings.noSizeFits.beyond"),
    found.code === "noSizeFits" &&
      found.mayRaiseVoltage &&
      t("findings.noSizeFits.higherVoltage"),
  );
}
