import {
  energyText,
  facts,
  lastingSteps,
  mustDeliverText,
  chargerName,
  sentences,
  sizeSteps,
  toFullText,
  refillText,
  verdictText,
  type BankStep,
} from "i18n";
import { chargedAhOf, countOf, hoursOn, refillOf, type Day } from "sizing";
import { sideBySide } from "../columns";
import { batteryText, cableName } from "../phrases";
import type { Strip } from "../shapes";
import type { Source } from "../source";
import { drawTable, type Column, type Row } from "../table";
import { textStrip, withFootnote, type Paragraph } from "../typeset";
import { drawChart } from "./chart";

const rowOf = (style: Paragraph[0], ...texts: string[]): Row => ({
  cells: texts.map((text) => [[style, text]]),
});

function drawVerdict(source: Source, width: number): Strip {
  const { words, evaluation } = source;
  const { t } = words;
  const { status, findings, energy, decidingDay, runs } = evaluation;
  const waiting = runs
    .filter(({ circuit }) => circuit?.run.lengthOneWayM === null)
    .map(({ node }) => cableName(source, node));
  const names = facts(...waiting);
  return textStrip(
    [
      [
        "heading",
        facts(
          status === "ok" && t("status.ok"),
          t("summary.errors", { count: countOf(findings, "error") }),
          t("summary.warnings", { count: countOf(findings, "warning") }),
        ),
      ],
      [
        "plain",
        facts(
          `${t("loads.dailyUse")} ${energyText(words, energy)}`,
          decidingDay.name,
          `${t("summary.peak")} ${words.amps(energy.peakA)}`,
        ),
      ],
      ["note", names && t("documents.lengthsMissing", { names })],
    ],
    width,
    10,
  );
}

function drawUse(
  { words, plan, evaluation: { days } }: Source,
  width: number,
): Strip[] {
  const { t, wattHours } = words;
  const columns: Column[] = [
    { title: t("overview.tabs.loads"), kind: "main" },
    ...days.flatMap(({ name }): Column[] => [
      { title: t("documents.column.hours"), kind: "figure" },
      { title: name ?? t("chargers.perDay"), kind: "figure" },
    ]),
  ];
  const rows = (days[0]?.energy.uses ?? []).map(({ id, name }, index) => {
    const load = plan.loads.find((each) => each.id === id);
    const duty =
      load &&
      load.kind !== "inverter" &&
      load.dutyPct < 100 &&
      words.percent(load.dutyPct);
    const figures = days.flatMap(({ energy: { uses } }) => {
      const use = uses[index];
      return use ? [words.amount(use.hours, "h"), wattHours(use.dailyWh)] : [];
    });
    return rowOf("plain", duty ? `${name} (${duty})` : name, ...figures);
  });
  const total = rowOf(
    "strong",
    t("documents.total"),
    ...days.flatMap(({ energy }) => ["", wattHours(energy.dailyWh)]),
  );
  const table = drawTable(
    t("loads.dailyUse"),
    columns,
    [...rows, total],
    width,
  );
  const hasLosses =
    plan.loads.some(({ kind }) => kind === "appliance") ||
    plan.system.blocks.some(({ converter }) => converter);
  return hasLosses
    ? withFootnote(table, [["detail", t("documents.lossesKey")]], width)
    : table;
}

function drawBank({ words, plan, evaluation }: Source, width: number): Strip[] {
  const { t } = words;
  const { bank, decidingDay, shorterDay } = evaluation;
  const table = (title: string, about: string, steps: BankStep[]): Strip[] =>
    steps.length === 0
      ? []
      : drawTable(
          title,
          [
            { title: about, kind: "main" },
            { title: "", kind: "figure" },
            { title: "", kind: "figure" },
          ],
          steps.map(({ label, how = "", value }, index) => {
            const style = index === steps.length - 1 ? "strong" : "plain";
            return {
              cells: [[[style, label]], [["detail", how]], [[style, value]]],
            };
          }),
          width,
        );
  const batteries = plan.batteries.map((battery) => {
    const { title, detail } = batteryText(words, battery);
    return textStrip([["detail", facts(title, detail)]], width, 4);
  });
  return [
    ...table(
      t("planner.recommended"),
      facts(
        t(`chemistry.${bank.demand.chemistry}`),
        mustDeliverText(words, bank),
      ),
      bank.recommendedAh > 0 ? sizeSteps(words, plan.system, decidingDay) : [],
    ),
    ...table(
      t("documents.bank"),
      words.ampHours(bank.installedAh),
      lastingSteps(words, plan.system, shorterDay),
    ),
    ...batteries,
  ];
}

function drawBalance(
  { words, plan }: Source,
  day: Day,
  width: number,
): Strip[] {
  const { t, ampHours } = words;
  const { index, name, energy, charging } = day;
  const rows = plan.chargers.map((charger) =>
    rowOf(
      "plain",
      chargerName(words, plan, charger.id) ?? "",
      charger.enabled
        ? words.hours(hoursOn(charger, index))
        : t("chargers.off"),
      ampHours(chargedAhOf(charger, plan.system.voltage, index)),
    ),
  );
  const table = drawTable(
    facts(t("documents.balance"), name),
    [
      { title: t("overview.tabs.chargers"), kind: "main" },
      { title: t("documents.column.hours"), kind: "figure" },
      { title: t("chargers.perDay"), kind: "figure" },
    ],
    [
      ...rows,
      rowOf("strong", t("chargers.charged"), "", ampHours(charging.dailyAh)),
      rowOf("strong", t("chargers.used"), "", ampHours(energy.dailyAh)),
    ],
    width,
  );
  return withFootnote(
    table,
    [
      [
        charging.keepsUp || charging.dailyAh === 0 ? "strong" : "alert",
        verdictText(words, day) ?? t("days.noUse"),
      ],
      [
        "detail",
        sentences(
          charging.verdict &&
            charging.keepsUp &&
            refillText(words, refillOf(day)),
          toFullText(words, charging),
        ),
      ],
    ],
    width,
  );
}

/** The verdict with `problems` under it, then the battery planning in the screens' own figures. */
export function drawPlanning(
  source: Source,
  problems: readonly Strip[],
  width: number,
): Strip[] {
  return [
    drawVerdict(source, width),
    ...problems,
    ...sideBySide(
      (room) => drawUse(source, room),
      (room) => drawBank(source, room),
      width,
    ),
    ...source.evaluation.days.flatMap((day) =>
      sideBySide(
        (room) => drawBalance(source, day, room),
        (room) => drawChart(source.words, day, room),
        width,
      ),
    ),
  ];
}
