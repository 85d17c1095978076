import { useEffect, useState, type ReactElement } from "react";
import { create } from "zustand";
import { Segments } from "components/Segments";
import { useWords } from "i18n";
import {
  dayOf,
  type Day,
  type DayIndex,
  type Finding,
  type Plan,
} from "sizing";
import { bankEvaluationOf } from "store";

type DayById = Partial<Record<string, DayIndex>>;

/** By system id, so that every tab shows the day that the user chose. */
const useChosenDays = create<DayById>(() => ({}));
/** The day that the tab on screen opened on. It stays when its problem is mended, so that the result can be seen. */
const useOpenedDays = create<DayById>(() => ({}));

/** The kind of day that the user switched to, or else the one with a problem, or else the one that decides the bank. */
export function useShownDay(plan: Plan): Day {
  const chosen = useChosenDays((days) => days[plan.system.id]);
  const opened = useOpenedDays((days) => days[plan.system.id]);
  const { days, openingDay } = bankEvaluationOf(plan);
  return days.find(({ index }) => index === (chosen ?? opened)) ?? openingDay;
}

/** For a tap on a finding, before its tab opens. */
export function showDayOf(plan: Plan, found: Finding): void {
  const day = dayOf(bankEvaluationOf(plan).days, found);
  if (day) useChosenDays.setState({ [plan.system.id]: day.index });
}

function Switch({
  plan,
  names,
}: {
  plan: Plan;
  names: readonly [string, string];
}): ReactElement {
  const { t } = useWords();
  const { id } = plan.system;
  const { index } = useShownDay(plan);
  const [opened] = useState(bankEvaluationOf(plan).openingDay.index);
  useEffect(() => {
    useOpenedDays.setState({ [id]: opened });
    return () => useOpenedDays.setState({ [id]: undefined });
  }, [id, opened]);
  return (
    <Segments<DayIndex>
      label={t("days.shown")}
      options={[0, 1]}
      labelOf={(day) => names[day]}
      value={index}
      onChange={(day) => useChosenDays.setState({ [id]: day })}
    />
  );
}

/** Nothing, for a system with one kind of day. */
export function DaySwitch({ plan }: { plan: Plan }): ReactElement | null {
  const { dayNames } = plan.system;
  return dayNames && <Switch plan={plan} names={dayNames} />;
}
