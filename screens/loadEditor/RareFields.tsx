import { useEffect, useState, type ReactElement } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import { useWords } from "i18n";
import { FeedChoice } from "screens/cable/FeedChoice";
import { hasCircuit, LOAD_DEFAULTS } from "sizing";
import { PeakFields } from "./DrawFields";
import { CircuitTypeChoice, KindChoice } from "./loadFields";
import type { LoadDraft } from "./loadKind";
import { hasConverter } from "./loadValues";

export type RareField =
  "kind" | "feed" | "peak" | "dutyPct" | "makerFuseA" | "circuitType";

function isNeeded({ form, plan }: LoadDraft, field: RareField): boolean {
  const { values } = form;
  if (!hasCircuit(values)) return true;
  if (field === "feed")
    return (
      values.kind !== "dc" || values.feed === "battery" || hasConverter(plan)
    );
  const usual = field === "peak" ? null : LOAD_DEFAULTS[field];
  return values[field] !== usual || !form.isValid(field);
}

interface RareFieldsProps {
  draft: LoadDraft;
  fields: readonly RareField[];
  /** The quick check's wire needs no system, so it is no mains appliance. */
  onlyWired?: boolean;
}

function RareFields({
  draft,
  fields,
  onlyWired,
}: RareFieldsProps): ReactElement {
  const { t } = useWords();
  const { form } = draft;
  const { values } = form;
  const isWired = hasCircuit(values);
  const isInverter = values.kind === "inverter";
  const has = (field: RareField): boolean => fields.includes(field);
  const hasDuty = has("dutyPct") && !isInverter;
  const hasFuse = has("makerFuseA") && isWired;
  return (
    <>
      {has("kind") && <KindChoice draft={draft} onlyWired={onlyWired} />}
      {has("feed") && isWired && <FeedChoice draft={draft} />}
      {has("peak") && !isInverter && <PeakFields draft={draft} />}
      {(hasDuty || hasFuse) && (
        <FieldPair>
          {hasDuty && (
            <NumberField
              label={t("loadEditor.duty")}
              hint={t("loadEditor.dutyHint")}
              {...form.number("dutyPct")}
            />
          )}
          {hasFuse && (
            <NumberField
              label={t("loadEditor.makerFuse")}
              hint={t("loadEditor.makerFuseHint")}
              placeholder={t("editing.optional")}
              {...form.number("makerFuseA")}
            />
          )}
        </FieldPair>
      )}
      {has("circuitType") && <CircuitTypeChoice form={form} />}
    </>
  );
}

/** A fold draws what it holds only while it is open. */
function FoldedFields({
  onShown,
  ...props
}: RareFieldsProps & { onShown: (isShown: boolean) => void }): ReactElement {
  useEffect(() => {
    onShown(true);
    return () => onShown(false);
  }, [onShown]);
  return <RareFields {...props} />;
}

/**
 * Fields that wait under More, and come forward when they are set or needed. None moves under the user's
 * finger: they wait while More is open, and one that has come forward stays.
 */
export function useRareFields(props: RareFieldsProps): {
  forward: ReactElement;
  folded: ReactElement;
  isFolded(field: RareField): boolean;
} {
  const { draft, fields } = props;
  const needed = fields.filter((field) => isNeeded(draft, field));
  const [shown, setShown] = useState(needed);
  const [isOpen, setOpen] = useState(false);
  const isFolded = (field: RareField): boolean => !shown.includes(field);
  if (!isOpen && needed.some(isFolded))
    setShown([...shown, ...needed.filter(isFolded)]);
  return {
    forward: <RareFields {...props} fields={shown} />,
    folded: (
      <FoldedFields
        {...props}
        fields={fields.filter(isFolded)}
        onShown={setOpen}
      />
    ),
    isFolded,
  };
}
