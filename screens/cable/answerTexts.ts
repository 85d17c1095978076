import { startsUp } from "catalog/devices";
import {
  DASH,
  decidedByText,
  facts,
  findingHeadline,
  fuseLabel,
  fuseNameText,
  fuseRatingText,
  reachText,
  wireText,
  type Words,
} from "i18n";
import {
  largestFuseA,
  problemsIn,
  type CircuitResult,
  type LengthUnit,
  type Plan,
  type SizedCircuit,
} from "sizing";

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
  if (name === family && fuse.breakingA !== null)
    return either(family, `${amps} / ${words.kiloamps(fuse.breakingA)}`);
  return name.replace(family, () => either(family));
}

/** Beside a part that the user gives: what must replace it, or else what the app would choose. */
function adviceText(
  words: Words,
  circuit: SizedCircuit,
  part: "wire" | "fuse",
): string | false {
  const { advised, replacement } = circuit;
  const textOf = part === "wire" ? wireText : fuseRatingText;
  const isAtFault = replacement?.[part];
  const other = isAtFault ? replacement.circuit : advised;
  if (!other?.chosenSize) return false;
  const text = textOf(words, other);
  if (!isAtFault)
    return (
      text !== textOf(words, circuit) &&
      words.t("ownWire.advised", { part: text })
    );
  return words.t("ownWire.needs", {
    part: facts(text, part === "fuse" && fuseNameText(words, other)),
  });
}

/** What stands under the wire and under the fuse. */
export function captionsOf(
  words: Words,
  circuit: SizedCircuit,
): { wire: string; fuse: string } {
  const { minAreaMm2, replacement } = circuit;
  return {
    wire: facts(
      adviceText(words, circuit, "wire"),
      minAreaMm2 > 0 &&
        words.t("circuit.minArea", {
          area: words.amount(minAreaMm2, "mm²", 2),
        }),
    ),
    fuse: facts(
      adviceText(words, circuit, "fuse"),
      !replacement?.fuse && fuseChoiceText(words, circuit),
    ),
  };
}

/** What the user's own wire is good for. One that is too thin for the current has no reach, and no fuse helps it. */
export function givenWireText(
  words: Words,
  circuit: CircuitResult,
  unit: LengthUnit,
): string {
  if (!circuit.chosenSize || !circuit.run.givenWire) return "";
  const { t, amps } = words;
  const carries = t(
    circuit.cables > 1 ? "ownWire.eachCarries" : "ownWire.carries",
    { current: amps(circuit.ampacityA) },
  );
  if (circuit.maxLengthM === null) return carries;
  const fuseA = largestFuseA(circuit);
  return facts(
    carries,
    t("ownWire.reach", { length: reachText(words, circuit, unit) }),
    fuseA !== null && t("ownWire.fuseUpTo", { current: amps(fuseA) }),
  );
}

/** What decided the size. Beside a problem, only the length that it still waits for. */
export function verdictText(
  words: Words,
  circuit: CircuitResult,
  { loads }: Plan,
): string {
  if (!circuit.chosenSize) return "";
  const { t } = words;
  const { status, isLeast, dropV, run } = circuit;
  if (dropV === null) return t("circuit.needsLength");
  const load = loads.find(({ id }) => id === run.subject.id);
  return facts(
    (status === "ok" || isLeast) && decidedByText(words, circuit),
    status === "ok" &&
      run.basis.kind === "startUp" &&
      t(load && startsUp(load) ? "circuit.forStartUp" : "circuit.forHighest", {
        power: words.amount(run.basis.powerW, "W"),
      }),
  );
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
