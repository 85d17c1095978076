import type { ReactElement, ReactNode } from "react";
import { findComponent } from "catalog";
import { Fold } from "components/Fold";
import { NumberField } from "components/form/NumberField";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { facts, surroundingsText, useWords } from "i18n";
import { InsulationChoice, insulationLabel } from "screens/editing/choices";
import { isInstalled, RANGES, ROUTINGS } from "sizing";
import { CableComponent, offeredSlotOf } from "./CableComponent";
import type { CableForm } from "./cableForm";
import { LeastWire, leastWireText } from "./LeastWire";

const COUNTS = Array.from({ length: RANGES.cables.max }, (_, at) => at + 1);
const SLOTS = ["wire", "fuse"] as const;

interface CableMoreProps {
  cable: CableForm;
  title?: string;
  /** Whose word a given fuse is. Left out where the editor shows that field itself. */
  fuse?: "makerFuse" | "ownFuse";
  /** The editor's own rare fields, which come first, and what is set in them. */
  children?: ReactNode;
  summary?: string;
  /** Replaces what the head says while nothing is set. */
  hint?: string;
  mustOpen?: boolean;
}

/** The "More" fold of every cable. Its head lists what is set. */
export function CableMore({
  cable,
  title,
  fuse,
  children,
  summary,
  hint,
  mustOpen,
}: CableMoreProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { fields } = cable;
  const { values, set } = fields;
  const { wireStandard, insulation } = cable.draft.plan.system;
  // A library charger's fuse holds while the field is empty.
  const fuseA = values.makerFuseA ?? cable.circuit?.run.makerFuseA ?? null;
  const whatIsSet = facts(
    summary,
    surroundingsText(words, values),
    values.insulation &&
      values.insulation !== insulation &&
      insulationLabel(words, wireStandard, values.insulation),
    values.cables > 1 && t("cable.count", { cables: values.cables }),
    leastWireText(words, values),
    fuse && fuseA !== null && `${t(`loadEditor.${fuse}`)} ${words.amps(fuseA)}`,
    findComponent(values.wireComponentId)?.name,
    findComponent(values.fuseComponentId)?.name,
  );
  return (
    <Fold
      title={title ?? t("common.more")}
      summary={whatIsSet || hint || t("cable.moreHint")}
      mustOpen={mustOpen || (fuse && !fields.isValid("makerFuseA"))}
    >
      {children}
      <Choice
        label={t("cable.routing")}
        hint={t(`cable.hint.${values.routing}`)}
        options={ROUTINGS}
        labelOf={(option) => t(`cable.option.${option}`)}
        value={values.routing}
        onChange={(routing) => set({ routing })}
      />
      <Toggle
        label={t("cable.engineSpace")}
        hint={t("cable.engineSpaceHint")}
        value={values.engineSpace}
        onChange={(engineSpace) => set({ engineSpace })}
      />
      <InsulationChoice
        standard={wireStandard}
        value={values.insulation ?? insulation}
        onChange={(own) =>
          set({
            insulation: own === insulation && !isInstalled(values) ? null : own,
          })
        }
      />
      <Choice
        label={t("cable.cables")}
        hint={t("cable.cablesHint")}
        options={COUNTS}
        labelOf={String}
        value={values.cables}
        onChange={(cables) => set({ cables })}
      />
      <LeastWire cable={cable} />
      {fuse && (
        <NumberField
          label={t(`loadEditor.${fuse}`)}
          hint={t(`loadEditor.${fuse}Hint`)}
          placeholder={
            fuseA === null
              ? undefined
              : t("cable.fromLibrary", { rating: words.number(fuseA) })
          }
          {...fields.number("makerFuseA")}
        />
      )}
      {SLOTS.filter((slot) => slot !== offeredSlotOf(cable)).map((slot) => (
        <CableComponent key={slot} cable={cable} slot={slot} />
      ))}
    </Fold>
  );
}
