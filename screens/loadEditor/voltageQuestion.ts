import { fieldsOnVoltage } from "catalog/devices";
import { ask } from "components/page/messages";
import { firstNamesText, sentences, type Words } from "i18n";
import type { Load, Plan, PlanEdit, Voltage } from "sizing";
import { loadsOnOtherVoltage, withConverters } from "./otherVoltages";

/**
 * Asks once about the loads that were right for the old voltage and are not made for the new one.
 * Resolves with what to do after the change, or null if the user backs out.
 */
export async function askAboutVoltage(
  words: Words,
  before: Plan,
  voltage: Voltage,
): Promise<PlanEdit | null> {
  const { t } = words;
  const flagged = new Set(loadsOnOtherVoltage(before).map(({ id }) => id));
  const affectedIn = (plan: Plan): Load[] =>
    loadsOnOtherVoltage(plan).filter(({ id }) => !flagged.has(id));
  const after = { ...before, system: { ...before.system, voltage } };
  const affected = affectedIn(after);
  const leave: PlanEdit = (plan) => plan;
  if (affected.length === 0) return leave;

  const run: PlanEdit = (plan) => {
    const running = affectedIn(plan);
    const loads = plan.loads.map((load) =>
      running.includes(load)
        ? { ...load, ...fieldsOnVoltage(load, voltage) }
        : load,
    );
    return { ...plan, loads };
  };
  const convert: PlanEdit = (plan) =>
    withConverters(words, plan, affectedIn(plan));
  const losesFuse = affected.some(
    (load) =>
      load.makerFuseA !== null &&
      fieldsOnVoltage(load, voltage).makerFuseA === null,
  );
  const names = affected.map(({ name }) => name);
  const figures = { voltage: words.volts(voltage) };
  return ask({
    title: t("systemEditor.ask.title", figures),
    text: sentences(
      t("systemEditor.ask.text", { names: firstNamesText(words, names) }),
      losesFuse && t("systemEditor.ask.fuses"),
    ),
    answers: [
      { label: t("systemEditor.ask.runs", figures), value: run },
      ...(convert(after) === after
        ? []
        : [{ label: t("systemEditor.ask.converter"), value: convert }]),
      { label: t("systemEditor.ask.later"), value: leave },
    ],
  });
}
