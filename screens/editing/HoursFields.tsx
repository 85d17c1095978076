import type { ReactElement, ReactNode } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { Fields, Rules } from "components/form/useForm";
import { useWords } from "i18n";
import type { DailyHours, Plan } from "sizing";
import { RULES } from "./rules";

export function hoursRules({ system }: Plan): Rules<DailyHours> {
  return {
    hoursPerDay: RULES.hours,
    ...(system.dayNames && {
      otherHoursPerDay: { ...RULES.hours, optional: true },
    }),
  };
}

interface HoursFieldsProps {
  plan: Plan;
  fields: Fields<DailyHours>;
  label: string;
  /** A field to share the row with. */
  children?: ReactNode;
}

/** The hours a day, and those of the second kind of day in a system that has one. */
export function HoursFields({
  plan: { system },
  fields,
  label,
  children,
}: HoursFieldsProps): ReactElement {
  const { t } = useWords();
  const [first, second] = (system.dayNames ?? []).map((day) =>
    t("days.named", { day, text: label }),
  );
  return (
    <FieldPair>
      <NumberField label={first ?? label} {...fields.number("hoursPerDay")} />
      {second !== undefined && (
        <NumberField
          label={second}
          placeholder={t("editing.sameHours")}
          {...fields.number("otherHoursPerDay")}
        />
      )}
      {children}
    </FieldPair>
  );
}
