import type { ReactElement } from "react";
import { create } from "zustand";
import { Segments } from "components/Segments";
import { useWords } from "i18n";
import type { Day, DayIndex, Plan } from "sizing";
import { bankEvaluationOf } from "store";

/** By system id, so that every tab shows the same day. */
const useChosenDays = create<Partial<Record<string, DayIndex>>>(() => ({}));

/** The kind of day that the user switched to, or else the one that decides the bank. */
export function useShownDay(plan: Plan): Day {
  const chosen = useChosenDays((days) => days[plan.system.id]);
  const { days, decidingDay } = bankEvaluationOf(plan);
  return days.find(({ index }) => index === chosen) ?? decidingDay;
}

/** Nothing, for a system with one kind of day. */
export function DaySwitch({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useWords();
  const { id, dayNames } = plan.system;
  const shown = useShownDay(plan);
  if (!dayNames) return null;
  return (
    <Segments<DayIndex>
      label={t("days.shown")}
      options={[0, 1]}
      labelOf={(day) => dayNames[day]}
      value={shown.index}
      onChange={(day) => useChosenDays.setState({ [id]: day })}
    />
  );
}
