import { findComponent } from "catalog";
import { chargerName, componentName, facts } from "i18n";
import type { Charger, Load } from "sizing";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";
import { alertsAbout } from "./labels";

export function loadText(
  source: Source,
  load: Load,
  number: number,
): Paragraph[] {
  const { words, evaluation } = source;
  const run = evaluation.circuits[load.id]?.run;
  const watts = words.amount(load.powerW, "W");
  const amps = words.amps(run?.currentA ?? null);
  return [
    ["strong", `${number}.\u00a0${load.name}`],
    [
      "detail",
      facts(
        watts,
        run?.basis.kind === "startUp"
          ? words.t("documents.upTo", { current: amps })
          : amps,
        run?.isCritical && words.t("loadEditor.circuitOption.critical"),
      ),
    ],
    ...alertsAbout(source, { kind: "load", id: load.id }),
  ];
}

export function chargerText(source: Source, charger: Charger): Paragraph[] {
  const { words, plan, evaluation } = source;
  const { t } = words;
  const { id, outputA, enabled } = charger;
  const product = findComponent(charger.componentId);
  return [
    [
      "strong",
      t("documents.chargerName", { type: chargerName(words, plan, id) }),
    ],
    [
      "detail",
      facts(
        product && componentName(product),
        words.amps(outputA),
        !evaluation.chargerLeads[id] && t("documents.sharesCable"),
        !enabled && t("chargers.off"),
      ),
    ],
    ...alertsAbout(source, { kind: "charger", id }),
  ];
}

export function appliancesOf(source: Source): Paragraph[][] {
  const { words, plan } = source;
  const appliances = plan.loads.filter(({ kind }) => kind === "appliance");
  const head: Paragraph[] = [
    ["strong", appliances.length > 0 ? words.t("documents.onInverter") : ""],
    ...alertsAbout(source, { kind: "loads" }),
  ];
  if (appliances.length === 0 && head.length === 1) return [];
  return [
    head,
    ...appliances.map(({ id, name, powerW }): Paragraph[] => [
      ["plain", facts(name, words.amount(powerW, "W"))],
      ...alertsAbout(source, { kind: "load", id }),
    ]),
  ];
}

export function emptyBlocksOf({
  words,
  plan,
  evaluation,
}: Source): Paragraph[][] {
  return plan.system.blocks
    .filter(({ id }) => !evaluation.feeders[id])
    .map(({ name }) => [
      ["strong", facts(name, words.t("documents.emptyBlock"))],
    ]);
}
