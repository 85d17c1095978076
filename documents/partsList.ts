import { findComponent } from "catalog";
import {
  componentName,
  arrangementText,
  facts,
  findingTitle,
  fuseSpecText,
  insulationText,
  sentences,
  subjectName,
  unitText,
  type Words,
} from "i18n";
import {
  roundUp,
  sum,
  type CircuitResult,
  type Component,
  type Evaluation,
  type Plan,
  type SizedCircuit,
} from "sizing";
import { groupBy, type Group } from "utils/groupBy";
import { scaleOf } from "utils/readNumber";

export interface PartRow {
  item: string;
  spec: string;
  /** Null for what is needed and cannot be counted yet. Its spec says why. */
  quantity: number | null;
  unit: string;
  component: string;
}

/** There and back, and a tenth to spare. */
const WIRE_PER_METRE = 2 * 1.1;

function grouped(
  circuits: readonly SizedCircuit[],
  keyOf: (circuit: SizedCircuit) => string,
): Group<SizedCircuit>[] {
  return [...groupBy(circuits, keyOf).values()];
}

const nameOf = (part: Component | null): string =>
  part ? componentName(part) : "";

function pieces(
  { t }: Words,
  item: string,
  spec: string,
  quantity: number | null,
  part: Component | null = null,
): PartRow {
  return {
    item,
    spec,
    quantity,
    unit: t("documents.pieces"),
    component: nameOf(part),
  };
}

function wireRow(
  words: Words,
  plan: Plan,
  item: string,
  group: Group<SizedCircuit>,
): PartRow {
  const [{ chosenSize, run }] = group;
  const unit = plan.system.lengthUnit;
  const hasLength = run.lengthOneWayM !== null;
  const metres = sum(group, (circuit) => circuit.run.lengthOneWayM ?? 0);
  return {
    item,
    spec: facts(
      words.wire(chosenSize),
      insulationText(words, chosenSize.standard, chosenSize.insulation),
      !hasLength && words.t("documents.noLength"),
    ),
    quantity: hasLength
      ? Math.max(1, roundUp((metres * WIRE_PER_METRE) / scaleOf(unit)))
      : null,
    unit,
    component: nameOf(run.givenWire?.component ?? null),
  };
}

/** Loads' wire is totalled by gauge. The main cable and any run that cannot be totalled get a row each. */
function wireRows(
  words: Words,
  plan: Plan,
  runs: readonly CircuitResult[],
): PartRow[] {
  const { t } = words;
  const totalled: SizedCircuit[] = [];
  const single: PartRow[] = [];
  for (const circuit of runs) {
    const { subject, lengthOneWayM } = circuit.run;
    const name = subjectName(words, plan, subject);
    const item =
      subject.kind === "main"
        ? t("documents.mainCable")
        : facts(t("circuit.wire"), name);
    if (!circuit.chosenSize) {
      const spec = facts(
        t("documents.notSized"),
        ...circuit.findings.map((found) => findingTitle(words, found)),
      );
      single.push({
        item,
        spec,
        quantity: null,
        unit: plan.system.lengthUnit,
        component: "",
      });
    } else if (subject.kind === "load" && lengthOneWayM !== null)
      totalled.push(circuit);
    else single.push(wireRow(words, plan, item, [circuit]));
  }
  totalled.sort((a, b) => a.chosenSize.areaMm2 - b.chosenSize.areaMm2);
  const byGauge = grouped(
    totalled,
    ({ chosenSize, run }) => run.givenWire?.component?.id ?? chosenSize.id,
  );
  return [
    ...byGauge.map((group) => wireRow(words, plan, t("circuit.wire"), group)),
    ...single,
  ];
}

function familyText(
  words: Words,
  { fuseComponent: pickedFuse, fuse }: SizedCircuit,
): string {
  if (!pickedFuse) return fuseSpecText(words, fuse);
  return facts(
    pickedFuse.family,
    pickedFuse.maxVoltageDc !== undefined &&
      `${words.volts(pickedFuse.maxVoltageDc)} DC`,
  );
}

function protectionRows(
  words: Words,
  sized: readonly SizedCircuit[],
): PartRow[] {
  const { t, amps } = words;
  const byRating = [...sized].sort((a, b) => a.fuseA - b.fuseA);
  const isBreaker = ({ fuseComponent }: SizedCircuit): boolean =>
    fuseComponent?.category === "breaker";

  const fuses = grouped(
    byRating,
    (circuit) =>
      circuit.fuseComponent?.id ??
      `${circuit.fuseA} ${familyText(words, circuit)}`,
  ).map((group) => {
    const [first] = group;
    // Named only where the same breaker suits every one of these circuits.
    const hasAlternative =
      !first.fuseComponent &&
      first.breakerA !== null &&
      group.every(({ breakerA }) => breakerA === first.breakerA);
    const spec = facts(
      amps(first.fuseA),
      familyText(words, first),
      hasAlternative &&
        t("documents.orBreaker", { current: amps(first.breakerA) }),
    );
    return pieces(
      words,
      t(isBreaker(first) ? "library.category.breaker" : "circuit.fuse"),
      spec,
      group.length,
      first.fuseComponent,
    );
  });

  const holders = grouped(
    byRating.filter((circuit) => !isBreaker(circuit)),
    (circuit) => familyText(words, circuit),
  ).map((group) => {
    const mostA = Math.max(...group.map(({ fuseA }) => fuseA));
    return pieces(
      words,
      t("documents.holder"),
      facts(`≥ ${amps(mostA)}`, familyText(words, group[0])),
      group.length,
    );
  });
  return [...fuses, ...holders];
}

function distributionRows(words: Words, main: CircuitResult | null): PartRow[] {
  const { t } = words;
  if (!main) return [];
  // Enough for the breaker too, which can be a size above the fuse.
  const rating = main.fuse
    ? facts(
        `≥ ${words.amps(Math.max(main.fuseA, main.breakerA ?? 0))}`,
        t("circuit.fuseVoltage", {
          voltage: words.volts(main.fuse.minVoltageV),
        }),
      )
    : t("documents.needsMainFuse");
  return [
    pieces(
      words,
      t("library.category.busbar"),
      facts(rating, t("documents.busBars")),
      2,
    ),
    pieces(words, t("documents.batterySwitch"), rating, 1),
  ];
}

function supplyRows(
  words: Words,
  { batteries, chargers }: Plan,
  { bank }: Evaluation,
): PartRow[] {
  const { t } = words;
  const battery = t("library.category.battery");
  const needed =
    bank.recommendedAh > 0 &&
    t("documents.bankNeeded", { capacity: words.ampHours(bank.recommendedAh) });
  return [
    ...(batteries.length === 0
      ? [
          pieces(
            words,
            battery,
            sentences(t("documents.noBattery"), needed),
            null,
          ),
        ]
      : []),
    ...batteries.map((row) => {
      const limit =
        row.maxDischargeA !== null &&
        t("documents.delivers", { current: words.amps(row.maxDischargeA) });
      const spec = facts(
        unitText(words, row),
        limit,
        arrangementText(words, row),
      );
      return pieces(
        words,
        battery,
        spec,
        row.seriesCount * row.parallelCount,
        findComponent(row.componentId),
      );
    }),
    ...chargers.map(({ type, outputA, outputV, componentId }) => {
      const spec = facts(
        t(`chargerType.${type}`),
        words.amps(outputA),
        words.volts(outputV),
      );
      return pieces(
        words,
        t("library.category.charger"),
        spec,
        1,
        findComponent(componentId),
      );
    }),
  ];
}

export function partsListOf(
  words: Words,
  plan: Plan,
  evaluation: Evaluation,
): PartRow[] {
  const { circuits, main, chargerLeads } = evaluation;
  const runs = [
    ...(main ? [main] : []),
    ...Object.values(circuits),
    ...Object.values(chargerLeads),
  ];
  const sized = runs.filter((circuit) => circuit.chosenSize !== null);
  return [
    ...wireRows(words, plan, runs),
    ...protectionRows(words, sized),
    ...distributionRows(words, main),
    ...supplyRows(words, plan, evaluation),
  ];
}
