import type { ReactElement, ReactNode } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { Fields, Rules } from "components/form/useForm";
import { useWords } from "i18n";
import type { Charger, DailyHours, Plan } from "sizing";
import { RULES } from "./rules";
import { SunTable } from "./SunTable";

/** A new solar charger starts with none. */
type Hours = Record<keyof DailyHours, number | null>;

/** A charger that becomes solar needs each day's hours, since summer's must not pass for winter's. */
export function hoursRules(
  { system, chargers }: Plan,
  charger?: Pick<Charger, "id" | "type">,
): Rules<Hours> {
  const isNewSolar =
    charger?.type === "solar" &&
    !chargers.some(({ id, type }) => id === charger.id && type === "solar");
  return {
    hoursPerDay: RULES.hours,
    ...(system.dayNames && {
      otherHoursPerDay: { ...RULES.hours, optional: !isNewSolar },
    }),
  };
}

interface HoursFieldsProps {
  plan: Plan;
  fields: Pick<Fields<Hours>, "values" | "number"> & {
    set(hours: Partial<DailyHours>): void;
  };
  label: string;
  /** Asks for full-sun hours, and offers their table. */
  isSolar?: boolean;
  /** A field to share the row with. */
  children?: ReactNode;
}

/** The hours a day, and those of the second kind of day in a system that has one. */
export function HoursFields({
  plan: { system },
  fields,
  label: usualLabel,
  isSolar,
  children,
}: HoursFieldsProps): ReactElement {
  const { t } = useWords();
  const { dayNames } = system;
  const label = isSolar ? t("sun.hours") : usualLabel;
  const labelOn = (day: string): string =>
    t("days.named", { day, text: label });
  const { hoursPerDay, otherHoursPerDay } = fields.values;
  const other = dayNames && fields.number("otherHoursPerDay");
  const otherH =
    otherHoursPerDay ?? (other?.rule.optional ? hoursPerDay : null);
  return (
    <>
      <FieldPair>
        <NumberField
          label={dayNames ? labelOn(dayNames[0]) : label}
          {...fields.number("hoursPerDay")}
        />
        {other && (
          <NumberField
            label={labelOn(dayNames[1])}
            placeholder={other.rule.optional ? t("editing.sameHours") : ""}
            {...other}
          />
        )}
        {children}
      </FieldPair>
      {isSolar && (
        <SunTable
          dayNames={dayNames}
          hours={[hoursPerDay, otherH]}
          isOffered={hoursPerDay === null}
          onPick={({ 0: first, 1: second = otherH }) =>
            fields.set({
              ...(first !== undefined && { hoursPerDay: first }),
              ...(other && { otherHoursPerDay: second }),
            })
          }
        />
      )}
    </>
  );
}
