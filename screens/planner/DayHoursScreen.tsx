import { useDeferredValue, useState, type ReactElement } from "react";
import { ActionButton, QuietLink } from "components/buttons";
import { Figure } from "components/Figure";
import { Field } from "components/form/Field";
import { FieldPair } from "components/form/NumberField";
import { useForm } from "components/form/useForm";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import {
  chargerName,
  facts,
  recommendedText,
  useWords,
  type Words,
} from "i18n";
import { EditorPage } from "screens/editing/EditorPage";
import { RULES } from "screens/editing/rules";
import {
  areSeasons,
  SunTable,
  type HoursByDay,
} from "screens/editing/SunTable";
import { useEditor } from "screens/editing/useEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  dailyHoursOf,
  hoursOn,
  withDays,
  withoutSecondDay,
  type DailyHours,
  type DayIndex,
  type Plan,
  type System,
} from "sizing";
import { bankEvaluationOf, changePlan } from "store";
import type { ScreenProps } from "types";
import { formatForField } from "utils/formatNumber";
import { readNumber } from "utils/readNumber";
import { HoursTable, type TypedById, type TypedHours } from "./HoursTable";

type DayNames = NonNullable<System["dayNames"]>;

function usualDayNames({ t }: Words, { vesselType }: System): DayNames {
  return vesselType === "boat"
    ? [t("days.atAnchor"), t("days.underWay")]
    : [t("days.summer"), t("days.winter")];
}

const hoursIn = (text: string | undefined): number | null =>
  text === undefined ? null : readNumber(text, RULES.hours).value;

/** A cell that was not typed in, or is refused, keeps its stored hours. An empty second one counts as none. */
function typedOver(row: DailyHours, texts: TypedHours): DailyHours {
  const on = (day: DayIndex): number =>
    hoursIn(texts[day]) ?? hoursOn(row, day);
  return dailyHoursOf(on(0), texts[1] === "" ? 0 : on(1));
}

/** The sun of a single kind of day must not pass for winter's, so that cell starts empty. */
function withoutWinterSun(typed: TypedById, { chargers }: Plan): TypedById {
  const emptied = chargers
    .filter((each) => each.type === "solar" && each.otherHoursPerDay === null)
    .map(({ id }) => [id, { 1: "", ...typed[id] }]);
  return { ...typed, ...Object.fromEntries(emptied) };
}

function DaysAnswer({
  plan,
  verdict,
}: {
  plan: Plan;
  verdict: string;
}): ReactElement {
  const { t, ampHours } = useWords();
  const { days } = bankEvaluationOf(plan);
  const hasChargers = plan.chargers.length > 0;
  return (
    <AnswerCard gap={6}>
      <Wrap>
        {days.map(({ index, name, energy, charging }) => (
          <Figure
            key={index}
            share="45%"
            label={name ?? ""}
            value={ampHours(energy.dailyAh)}
            tone={hasChargers && !charging.keepsUp ? "warning" : "accent"}
            caption={
              hasChargers
                ? t("days.balance", { charge: ampHours(charging.dailyAh) })
                : t("chargers.used")
            }
          />
        ))}
      </Wrap>
      <ThemedText look="label">{verdict}</ThemedText>
    </AnswerCard>
  );
}

function DayHours({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { system, loads, chargers } = plan;
  const startNames = system.dayNames ?? usualDayNames(words, system);
  const first = useForm({ name: startNames[0] }, () => ({}));
  const second = useForm({ name: startNames[1] }, () => ({}));
  const [entered, setEntered] = useState<TypedById>({});
  const [refusals, setRefusals] = useState(0);

  const dayNames: DayNames = [
    first.values.name.trim(),
    second.values.name.trim(),
  ];
  const areAlike = dayNames[0] === dayNames[1];
  const isSeasonal = areSeasons(words, dayNames);
  const becomesSeasonal = isSeasonal && !areSeasons(words, system.dayNames);
  const typed = becomesSeasonal ? withoutWinterSun(entered, plan) : entered;
  const edit = withDays(dayNames, (row) => {
    const texts = typed[row.id];
    return texts && typedOver(row, texts);
  });
  const preview = edit(plan);
  const haveGoodHours = (rows: readonly { id: string }[]): boolean =>
    rows
      .flatMap(({ id }) => Object.values(typed[id] ?? {}))
      .every((text) => hoursIn(text) !== null);
  const verdict = haveGoodHours(loads)
    ? recommendedText(words, bankEvaluationOf(preview).bank)
    : t("input.checkFields");
  const editor = useEditor({
    isDirty: first.isDirty || second.isDirty || Object.keys(entered).length > 0,
    validate() {
      const isValid =
        first.isValid() &&
        second.isValid() &&
        !areAlike &&
        haveGoodHours([...loads, ...chargers]);
      if (!isValid) setRefusals(refusals + 1);
      return isValid;
    },
  });
  const firstName = useDeferredValue(dayNames[0]);
  const secondName = useDeferredValue(dayNames[1]);
  const onType = (id: string, day: DayIndex, text: string): void =>
    setEntered((before) => ({
      ...before,
      [id]: { ...before[id], [day]: text },
    }));
  const cells = {
    dayNames: [firstName, secondName] as const,
    typed,
    refusals,
    onType,
  };
  const secondField = second.name();
  const solar = preview.chargers.filter(({ type }) => type === "solar");

  function nameSeasons(): void {
    first.set({ name: t("days.summer") });
    second.set({ name: t("days.winter") });
  }

  function fillSun(picked: HoursByDay): void {
    for (const day of [0, 1] as const) {
      const hours = picked[day];
      if (hours === undefined) continue;
      const text = formatForField(hours, words.decimalMark);
      for (const { id } of solar) onType(id, day, text);
    }
  }

  return (
    <EditorPage
      title={t("days.title")}
      answer={<DaysAnswer plan={preview} verdict={verdict} />}
      briefAnswer={verdict}
      refusals={refusals}
      onSave={() => editor.submit(changePlan(system.id, edit))}
    >
      <Hint>{t("days.intro")}</Hint>
      <FieldPair>
        <Field label={t("days.first")} {...first.name()} refusals={refusals} />
        <Field
          label={t("days.second")}
          {...secondField}
          error={secondField.error ?? (areAlike ? t("days.sameName") : null)}
          refusals={refusals}
        />
      </FieldPair>
      {!isSeasonal && (
        <ActionButton
          compact
          look="outlined"
          label={t("days.useSeasons")}
          onPress={nameSeasons}
        />
      )}
      <HoursTable
        {...cells}
        title={t("overview.tabs.chargers")}
        rows={chargers}
        nameOf={({ id, outputA, enabled }) =>
          facts(
            chargerName(words, plan, id),
            words.amps(outputA),
            !enabled && t("chargers.off"),
          )
        }
      />
      {solar[0] && (
        <SunTable
          key={String(isSeasonal)}
          dayNames={dayNames}
          hours={[hoursOn(solar[0], 0), hoursOn(solar[0], 1)]}
          isOffered={becomesSeasonal}
          onPick={fillSun}
        />
      )}
      <HoursTable
        {...cells}
        title={t("overview.tabs.loads")}
        rows={loads}
        nameOf={({ name }) => name}
      />
      {system.dayNames && (
        <QuietLink
          label={t("days.remove")}
          onPress={() =>
            editor.remove(
              startNames[1],
              changePlan(system.id, (latest) => withoutSecondDay(edit(latest))),
              {
                text: t("days.removeText", { day: startNames[0] }),
              },
            )
          }
        />
      )}
    </EditorPage>
  );
}

export function DayHoursScreen({
  route: { params },
}: ScreenProps<"DayHours">): ReactElement {
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <DayHours plan={plan} />}
    </WithPlan>
  );
}
