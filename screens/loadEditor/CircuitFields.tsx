import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { Fold } from "components/Fold";
import { NumberField } from "components/form/NumberField";
import type { Form } from "components/form/useForm";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { facts, surroundingsText, useWords } from "i18n";
import { ComponentField } from "screens/library/ComponentField";
import { SurroundingsFields } from "screens/cable/SurroundingsFields";
import { CIRCUIT_TYPES } from "sizing";
import type { LoadValues } from "./loadValues";

interface CircuitFieldsProps {
  form: Form<LoadValues>;
  onPick: (part: "wire" | "fuse") => void;
}

/** What only a load with its own circuit has, below its figures. */
export function CircuitFields({
  form,
  onPick,
}: CircuitFieldsProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { values } = form;
  const moreSet = facts(
    surroundingsText(words, values),
    values.makerFuseA !== null &&
      `${t("loadEditor.makerFuse")} ${words.amps(values.makerFuseA)}`,
    values.feed === "battery" && t("loadEditor.ownFeed"),
  );
  return (
    <>
      <Choice
        label={t("loadEditor.circuitType")}
        hint={t("loadEditor.criticalHint")}
        options={CIRCUIT_TYPES}
        labelOf={(type) => t(`loadEditor.circuitOption.${type}`)}
        value={values.circuitType}
        onChange={(circuitType) => form.set({ circuitType })}
      />
      <ComponentField
        label={t("loadEditor.wirePart")}
        component={findComponent(values.wireComponentId)}
        onPick={() => onPick("wire")}
        onDetach={() => form.set({ wireComponentId: null })}
      />
      <ComponentField
        label={t("loadEditor.fusePart")}
        component={findComponent(values.fuseComponentId)}
        onPick={() => onPick("fuse")}
        onDetach={() => form.set({ fuseComponentId: null })}
      />
      <Fold
        title={t("common.more")}
        summary={moreSet || t("loadEditor.moreHint")}
        mustOpen={!form.isValid("makerFuseA")}
      >
        <SurroundingsFields
          routing={values.routing}
          engineSpace={values.engineSpace}
          onChange={form.set}
        />
        <NumberField
          label={t("loadEditor.makerFuse")}
          hint={t("loadEditor.makerFuseHint")}
          {...form.number("makerFuseA")}
        />
        <Toggle
          label={t("loadEditor.ownFeed")}
          hint={t("loadEditor.ownFeedHint")}
          value={values.feed === "battery"}
          onChange={(isOn) => form.set({ feed: isOn ? "battery" : "bus" })}
        />
      </Fold>
    </>
  );
}
