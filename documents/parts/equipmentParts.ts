import { findComponent } from "catalog";
import {
  arrangementText,
  batteryLines,
  bmsText,
  chargerName,
  facts,
  recommendedText,
  sentences,
  unitText,
} from "i18n";
import { feedOfCharger, unitsOf, type Charger, type Materials } from "sizing";
import type { Source } from "../source";
import { pieces, productTexts, type Part } from "./part";
import { hasProblem } from "./runs";

function batteryParts(source: Source, { bms }: Materials): Part[] {
  const { words, plan } = source;
  const { bank } = source.evaluation;
  const { t } = words;
  const item = t("library.category.battery");
  if (plan.batteries.length === 0) {
    const spec = sentences(
      t("documents.noBattery"),
      bank.recommendedAh > 0 && recommendedText(words, bank),
    );
    return [pieces(words, item, spec, { quantity: null })];
  }
  return [
    ...plan.batteries.map((battery) => {
      const component = findComponent(battery.componentId);
      const { maxDischargeA } = battery;
      const spec = facts(
        unitText(words, battery),
        maxDischargeA !== null &&
          t("documents.delivers", { current: words.amps(maxDischargeA) }),
        unitsOf(battery) > 1 && arrangementText(words, battery),
        bmsText(words, battery, component),
      );
      return pieces(words, item, spec, {
        quantity: unitsOf(battery),
        hasProblem: hasProblem(source, [
          { kind: "battery", id: battery.id },
          { kind: "bank" },
        ]),
        component: productTexts(words, component),
      });
    }),
    ...bms.map(({ battery, count }) => {
      const component = findComponent(battery.componentId);
      const spec = component
        ? t("documents.makersBms")
        : t("documents.cellsBms", { cells: battery.seriesCount });
      return pieces(words, t("documents.bms"), spec, {
        quantity: count,
        usedFor: [batteryLines(words, battery, component).title],
      });
    }),
  ];
}

/** An inverter/charger is one device, unless its charger is a product of its own. */
function converterParts({ words, plan }: Source): Part[] {
  const { t } = words;
  const inverters = plan.loads.filter(({ kind }) => kind === "inverter");
  const hostOf = (charger: Charger): string | undefined =>
    findComponent(charger.componentId)
      ? undefined
      : inverters.find(({ id }) => id === feedOfCharger(plan, charger))?.id;

  const inverterParts = inverters.map(({ id, name, powerW }) => {
    const spec = facts(
      words.amount(powerW, "W"),
      `${words.volts(plan.system.voltage)} DC`,
      ...plan.chargers
        .filter((charger) => hostOf(charger) === id)
        .map(({ outputA }) =>
          t("documents.withCharger", { current: words.amps(outputA) }),
        ),
    );
    return pieces(words, t("loadEditor.kindOption.inverter"), spec, {
      usedFor: [name],
    });
  });
  const chargerParts = plan.chargers
    .filter((charger) => !hostOf(charger))
    .map(({ id, type, outputA, outputV, panelW, supply, componentId }) => {
      const spec = facts(
        chargerName(words, plan, id),
        words.amps(outputA),
        words.volts(outputV),
        type === "dcdc" &&
          supply &&
          t("documents.inputOf", { voltage: words.volts(supply.voltage) }),
        type === "solar" &&
          panelW !== null &&
          t("documents.forPanels", { power: words.amount(panelW, "W") }),
      );
      return pieces(words, t("library.category.charger"), spec, {
        component: productTexts(words, findComponent(componentId)),
      });
    });
  return [...inverterParts, ...chargerParts];
}

export function equipmentParts(source: Source, materials: Materials): Part[] {
  return [...batteryParts(source, materials), ...converterParts(source)];
}
