import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Fold } from "components/Fold";
import { HintGroup } from "components/form/hints";
import { nestedFields } from "components/form/nested";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { NumberKey } from "components/form/readForm";
import { Reveal } from "components/page/Reveal";
import { Fact } from "components/Row";
import { StringsSketch } from "components/StringsSketch";
import { facts, stringFuseRatingText, useWords, wireText } from "i18n";
import { CableAnswer } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { LeastWire, leastWireText } from "screens/cable/LeastWire";
import { FindingsToFix } from "screens/editing/DraftFindings";
import { panelsIn, problemsIn } from "sizing";
import { ARRAY_KEYS, isBegun, NO_PANELS, type ArrayValues } from "./arrayForm";
import type { ChargerDraft } from "./chargerKind";

/** A solar charger's panels and their cable, with an answer of their own. */
export function ArrayFields({
  draft,
  isAskedFor,
}: {
  draft: ChargerDraft;
  isAskedFor: boolean;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const fields = nestedFields<"array", ArrayValues>("array", draft.form);
  const { values } = fields;
  const isValid = draft.form.isValid(...ARRAY_KEYS);
  const circuit = draft.circuitOf({ kind: "array", id: draft.form.values.id });
  const cable = { draft, fields, circuit, isArray: true };
  const basis = circuit?.run.basis.kind === "array" ? circuit.run.basis : null;
  const { series, strings } = values;
  const isJoined = series && strings && fields.isValid("series", "strings");

  function field(
    key: NumberKey<ArrayValues>,
    label: string,
    placeholder?: string,
  ): ReactElement {
    return <NumberField {...{ label, placeholder }} {...fields.number(key)} />;
  }

  const optional = t("editing.optional");
  const summary = basis
    ? facts(
        `${panelsIn(basis.array)} × ${words.amount(basis.array.unitW, "W")}`,
        wireText(words, circuit),
      )
    : isValid
      ? undefined
      : t("array.incomplete");
  return (
    <Reveal isNew={isAskedFor}>
      <Fold
        title={t("array.title")}
        summary={summary}
        startsOpen={isAskedFor}
        mustOpen={!isValid || problemsIn(circuit?.findings ?? []).length > 0}
      >
        <HintGroup hint={t("array.labelHint")}>
          <FieldPair>
            {field("unitW", t("array.unitW"))}
            {field("vocV", t("array.vocV"))}
            {field("iscA", t("array.iscA"))}
            {field("seriesFuseA", t("array.seriesFuseA"), optional)}
          </FieldPair>
        </HintGroup>
        <HintGroup hint={t("array.joinedHint")}>
          <FieldPair>
            {field("series", t("batteryEditor.series"))}
            {field("strings", t("batteryEditor.parallel"))}
          </FieldPair>
          {isJoined ? (
            <StringsSketch
              arrangement={{ seriesCount: series, parallelCount: strings }}
            />
          ) : null}
        </HintGroup>
        <HintGroup hint={t("array.limitsHint")}>
          <FieldPair>
            {field("maxInputV", t("array.maxInputV"))}
            {field("coldestC", t("array.coldestC"))}
          </FieldPair>
        </HintGroup>
        <CableAnswer isSecond cable={cable} reason={t("array.needsInput")}>
          {basis?.figures.needsStringFuses && (
            <Fact
              label={t("working.array.stringFuses")}
              value={stringFuseRatingText(words, basis)}
            />
          )}
        </CableAnswer>
        <CableFields
          cable={cable}
          hint={t("array.lengthHint")}
          labels={{
            length: t("array.length"),
            dropLimit: t("array.dropLimit"),
          }}
        />
        <FindingsToFix draft={draft} findings={circuit?.findings ?? null} />
        <Fold
          title={t("array.more")}
          summary={facts(
            values.maxInputA !== null &&
              `${t("array.maxInputA")} ${words.amps(values.maxInputA)}`,
            leastWireText(words, values),
          )}
          mustOpen={!fields.isValid("maxInputA")}
        >
          {field("maxInputA", t("array.maxInputA"), optional)}
          <LeastWire cable={cable} />
        </Fold>
        {(isBegun(values) || !isValid) && (
          <QuietLink
            label={t("array.remove")}
            onPress={() => fields.set(NO_PANELS)}
          />
        )}
      </Fold>
    </Reveal>
  );
}
