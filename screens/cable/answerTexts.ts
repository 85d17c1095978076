import {
  DASH,
  facts,
  findingHeadline,
  fuseLabel,
  fuseNameText,
  fuseRatingText,
  wireText,
  type Words,
} from "i18n";
import { problemsIn, type CircuitResult, type SizedCircuit } from "sizing";

export function dropText(
  { t, volts, percent }: Words,
  circuit: CircuitResult | null,
): string {
  if (!circuit?.chosenSize) return DASH;
  return circuit.dropV === null
    ? t("circuit.notChecked")
    : facts(volts(circuit.dropV), percent(circuit.dropPct));
}

/** "Blade fuse or 15 A breaker": either will do. What the fuse's name adds on 48 V holds for both, so it comes last. */
export function fuseChoiceText(words: Words, circuit: SizedCircuit): string {
  const { t } = words;
  const { fuse, fuseComponent, breakerA } = circuit;
  const name = fuseNameText(words, circuit);
  if (
    !fuse ||
    fuseComponent ||
    breakerA === null ||
    circuit.run.ownFuseA !== null
  )
    return name;
  const amps = words.amps(breakerA);
  const either = (named: string, rating = amps): string =>
    t("circuit.orBreaker", { fuse: named, rating });
  if (!fuse.family) return facts(either(t("circuit.fuse")), name);
  const family = t(`circuit.family.${fuse.family}`);
  // A fuse's family vouches for what it breaks at a battery. Most breakers break far less.
  if (name === family && fuse.breakingA !== null) {
    const breaks = words.amount(fuse.breakingA / 1000, "kA");
    return either(family, `${amps} / ${breaks}`);
  }
  return name.replace(family, () => either(family));
}

/** The answer in one line, for when the keyboard leaves no room. */
export function briefText(
  words: Words,
  circuit: CircuitResult | null,
  reason: string,
): string {
  if (!circuit) return reason;
  const [worst] = problemsIn(circuit.findings);
  if (worst?.severity === "error") return findingHeadline(words, worst);
  return facts(
    worst && words.t("status.warning"),
    wireText(words, circuit),
    `${fuseLabel(words, circuit)} ${fuseRatingText(words, circuit)}`,
    circuit.dropPct !== null && words.percent(circuit.dropPct),
  );
}
