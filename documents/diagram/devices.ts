import { findComponent } from "catalog";
import { componentName, facts } from "i18n";
import type { Charger, Load, NetworkNode } from "sizing";
import { alertsAbout } from "../findings";
import { nameOf, numbered, otherVoltageText } from "../phrases";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";

function loadDetail(source: Source, node: NetworkNode, load: Load): string {
  const { words, evaluation } = source;
  const run = evaluation.circuits[load.id]?.run;
  const amps = words.amps(run?.currentA ?? null);
  return facts(
    words.amount(load.powerW, "W"),
    otherVoltageText(source, node),
    run?.basis.kind === "startUp"
      ? words.t("documents.upTo", { current: amps })
      : amps,
    run?.isCritical && words.t("loadEditor.circuitOption.critical"),
  );
}

function chargerDetail(
  { words }: Source,
  { hasCable }: NetworkNode,
  charger: Charger,
): string {
  const product = findComponent(charger.componentId);
  return facts(
    product && componentName(product),
    words.amps(charger.outputA),
    !hasCable && words.t("documents.sharesCable"),
    !charger.enabled && words.t("chargers.off"),
  );
}

/** For the box of a load, a charger or a starter battery. */
export function deviceText(source: Source, node: NetworkNode): Paragraph[] {
  const { t, volts } = source.words;
  const lines = (title: string, detail = ""): Paragraph[] => [
    ["strong", numbered(node, title)],
    ["detail", detail],
    ...alertsAbout(source, node.subject),
  ];
  const name = nameOf(source, node);
  if (node.kind === "load")
    return lines(name, loadDetail(source, node, node.cable));
  if (node.kind === "charger")
    return lines(
      t("documents.chargerName", { type: name }),
      chargerDetail(source, node, node.cable),
    );
  return lines(facts(t("documents.starterBattery"), volts(node.voltage)));
}

export function appliancesOf(source: Source): Paragraph[][] {
  const { words, plan } = source;
  const appliances = plan.loads.filter(({ kind }) => kind === "appliance");
  const head: Paragraph[] = [
    ["strong", appliances.length > 0 && words.t("documents.onInverter")],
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
