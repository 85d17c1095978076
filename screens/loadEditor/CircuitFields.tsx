import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { Fold } from "components/Fold";
import { NumberField } from "components/form/NumberField";
import type { Form } from "components/form/useForm";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { facts, routeText, useWords } from "i18n";
import { PartField } from "screens/library/PartField";
import { RouteFields } from "screens/shared/RouteFields";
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
    routeText(words, values),
    values.makerFuseA !== null &&
      `${t("loadEditor.makerFuse")} ${words.amps(values.makerFuseA)}`,
    values.ownFeed && t("loadEditor.ownFeed"),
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
      <PartField
        label={t("loadEditor.wirePart")}
        part={findComponent(values.wireComponentId)}
        onPick={() => onPick("wire")}
        onDetach={() => form.set({ wireComponentId: null })}
      />
      <PartField
        label={t("loadEditor.fusePart")}
        part={findComponent(values.fuseComponentId)}
        onPick={() => onPick("fuse")}
        onDetach={() => form.set({ fuseComponentId: null })}
      />
      <Fold
        title={t("common.more")}
        summary={moreSet || t("loadEditor.moreHint")}
        mustOpen={!form.isValid("makerFuseA")}
      >
        <RouteFields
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
          value={values.ownFeed}
          onChange={(ownFeed) => form.set({ ownFeed })}
        />
      </Fold>
    </>
  );
}
