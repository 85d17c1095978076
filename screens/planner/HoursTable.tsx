import { memo, type ReactElement } from "react";
import { NumberField } from "components/form/NumberField";
import { Section } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { facts, problemText, useWords } from "i18n";
import { RULES } from "screens/editing/rules";
import { TableLine } from "screens/editing/TableLine";
import { hoursOn, type DailyHours, type DayIndex } from "sizing";
import { formatForField } from "utils/formatNumber";
import { readNumber } from "utils/readNumber";

const DAYS = [0, 1] as const;
const LEAST_WIDTH = { name: 110, letter: 9.5, cell: 90 };

/** What was typed into a row's two cells. */
export type TypedHours = Partial<Record<DayIndex, string>>;

export type TypedById = Partial<Record<string, TypedHours>>;

interface CellProps {
  dayNames: readonly [string, string];
  refusals: number;
  onType: (id: string, day: DayIndex, text: string) => void;
}

const HoursRow = memo(function HoursRow({
  row,
  name,
  nameWidth,
  typed,
  dayNames,
  refusals,
  onType,
}: CellProps & {
  row: DailyHours & { id: string };
  name: string;
  nameWidth: number;
  typed: TypedHours | undefined;
}): ReactElement {
  const words = useWords();
  function cell(day: DayIndex): ReactElement {
    const text = typed?.[day];
    const reading = text === undefined ? null : readNumber(text, RULES.hours);
    const stored = hoursOn(row, day);
    return (
      <NumberField
        key={day}
        hideLabel
        label={facts(name, dayNames[day])}
        rule={RULES.hours}
        value={reading?.value ?? stored}
        text={text ?? formatForField(stored, words.decimalMark)}
        error={
          reading?.problem && (text !== "" || refusals > 0)
            ? problemText(words, reading.problem, RULES.hours)
            : null
        }
        refusals={refusals}
        onChangeText={(next) => onType(row.id, day, next)}
      />
    );
  }
  return (
    <TableLine
      head={<ThemedText>{name}</ThemedText>}
      widths={{ head: nameWidth, cell: LEAST_WIDTH.cell }}
      cells={DAYS.map(cell)}
    />
  );
});

export function HoursTable<Row extends DailyHours & { id: string }>({
  title,
  rows,
  nameOf,
  typed,
  ...cells
}: CellProps & {
  title: string;
  rows: readonly Row[];
  nameOf: (row: Row) => string;
  typed: TypedById;
}): ReactElement | null {
  if (rows.length === 0) return null;
  // One width for all rows keeps the cells under their headings, and no word of a name breaks.
  const letters = rows.flatMap((row) =>
    nameOf(row)
      .split(" ")
      .map((word) => word.length),
  );
  const nameWidth = Math.max(
    LEAST_WIDTH.name,
    LEAST_WIDTH.letter * Math.max(...letters),
  );
  return (
    <Section title={title}>
      <TableLine
        widths={{ head: nameWidth, cell: LEAST_WIDTH.cell }}
        cells={DAYS.map((day) => (
          <ThemedText key={day} look="caps" tone="muted" aria-hidden>
            {cells.dayNames[day]}
          </ThemedText>
        ))}
      />
      {rows.map((row) => (
        <HoursRow
          key={row.id}
          row={row}
          name={nameOf(row)}
          nameWidth={nameWidth}
          typed={typed[row.id]}
          {...cells}
        />
      ))}
    </Section>
  );
}
