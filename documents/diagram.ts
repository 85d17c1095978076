import { findComponent } from "catalog";
import {
  componentName,
  batteryLines,
  facts,
  findingHeadline,
  fuseText,
  surroundingsText,
  type Words,
} from "i18n";
import {
  findingsAbout,
  problemsIn,
  type CircuitResult,
  type Evaluation,
  type Finding,
  type LengthUnit,
  type Plan,
} from "sizing";
import type { Paragraph } from "./typeset";

export interface RunLabels {
  fuse: string;
  fuseSpec: string;
  gauge: string;
  /** Empty where the run has none. */
  length: string;
  remarks: string;
  hasProblem: boolean;
}

export interface Branch {
  run: RunLabels;
  device: Paragraph[];
}

/** What the diagram says, before any of it has a place. */
export interface Diagram {
  bank: Paragraph[];
  /** Own feeds and chargers. */
  atBattery: Branch[];
  main: { run: RunLabels; alerts: Paragraph[] } | null;
  onBus: Branch[];
  /** What has no wire: mains appliances, and what is missing. */
  unwired: Paragraph[][];
}

function alertsOf(words: Words, findings: readonly Finding[]): Paragraph[] {
  return problemsIn(findings).map((found) => [
    "alert",
    findingHeadline(words, found),
  ]);
}

function labelsOf(
  words: Words,
  circuit: CircuitResult,
  lengthUnit: LengthUnit,
): RunLabels {
  const { t } = words;
  const { run, chosenSize, dropPct } = circuit;
  const drop =
    dropPct === null
      ? t("circuit.dropNotChecked")
      : `${t("circuit.drop")} ${words.percent(dropPct)}`;
  return {
    fuse: words.amps(circuit.fuseA),
    fuseSpec: circuit.fuse ? fuseText(words, circuit) : "",
    gauge: chosenSize ? words.wire(chosenSize) : "",
    length:
      run.lengthOneWayM === null
        ? ""
        : words.length(run.lengthOneWayM, lengthUnit),
    remarks: facts(
      chosenSize ? drop : t("documents.notSized"),
      surroundingsText(words, run),
      run.givenWire?.component && componentName(run.givenWire.component),
    ),
    hasProblem: circuit.status !== "ok",
  };
}

function bankOf(
  words: Words,
  { batteries, system }: Plan,
  { bank, findings }: Evaluation,
): Paragraph[] {
  const { t } = words;
  const rows = batteries.flatMap((battery): Paragraph[] => {
    const { title, detail } = batteryLines(
      words,
      battery,
      findComponent(battery.componentId),
    );
    return [
      ["plain", title],
      ["detail", detail],
      ...alertsOf(
        words,
        findingsAbout(findings, { kind: "battery", id: battery.id }),
      ),
    ];
  });
  return [
    ["strong", facts(t("documents.bank"), words.volts(system.voltage))],
    ...(rows.length > 0
      ? rows
      : [["plain", t("documents.noBattery")] satisfies Paragraph]),
    [
      "detail",
      bank.recommendedAh > 0
        ? t("documents.bankNeeded", {
            capacity: words.ampHours(bank.recommendedAh),
          })
        : "",
    ],
    ...alertsOf(
      words,
      findings.filter(
        ({ subject }) => subject.kind === "bank" || subject.kind === "charging",
      ),
    ),
  ];
}

export function diagramOf(
  words: Words,
  plan: Plan,
  evaluation: Evaluation,
): Diagram {
  const { t } = words;
  const { circuits, chargerLeads, main, findings } = evaluation;
  const { lengthUnit } = plan.system;
  const diagram: Diagram = {
    bank: bankOf(words, plan, evaluation),
    atBattery: [],
    main: main && {
      run: labelsOf(words, main, lengthUnit),
      alerts: alertsOf(words, main.findings),
    },
    onBus: [],
    unwired: [],
  };

  // Numbered in the order in which they are drawn.
  const wired = [
    ...plan.loads.filter((load) => load.feed === "battery"),
    ...plan.loads.filter((load) => load.feed !== "battery"),
  ];
  for (const load of wired) {
    const circuit = circuits[load.id];
    if (!circuit) continue;
    const number = diagram.atBattery.length + diagram.onBus.length + 1;
    diagram[load.feed === "battery" ? "atBattery" : "onBus"].push({
      run: labelsOf(words, circuit, lengthUnit),
      device: [
        ["strong", `${number}. ${load.name}`],
        [
          "detail",
          facts(
            words.amps(circuit.run.currentA),
            words.amount(load.powerW, "W"),
            circuit.run.isCritical && t("loadEditor.circuitOption.critical"),
          ),
        ],
        ...alertsOf(words, circuit.findings),
      ],
    });
  }

  for (const { id, type, outputA, enabled, componentId } of plan.chargers) {
    const lead = chargerLeads[id];
    const part = findComponent(componentId);
    if (!lead) continue;
    diagram.atBattery.push({
      run: labelsOf(words, lead, lengthUnit),
      device: [
        [
          "strong",
          t("documents.chargerName", { type: t(`chargerType.${type}`) }),
        ],
        [
          "detail",
          facts(
            part && componentName(part),
            words.amps(outputA),
            !enabled && t("chargers.off"),
          ),
        ],
        ...alertsOf(words, findingsAbout(findings, { kind: "charger", id })),
      ],
    });
  }

  const appliances = plan.loads.filter((load) => load.kind === "appliance");
  diagram.unwired = [
    [["plain", plan.loads.length === 0 ? t("documents.noLoads") : ""]],
    [
      ["strong", appliances.length > 0 ? t("documents.onInverter") : ""],
      ...alertsOf(words, findingsAbout(findings, { kind: "loads" })),
    ],
    ...appliances.map(({ id, name, powerW }): Paragraph[] => [
      ["plain", facts(name, words.amount(powerW, "W"))],
      ...alertsOf(words, findingsAbout(findings, { kind: "load", id })),
    ]),
  ];
  return diagram;
}
