import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Fold } from "components/Fold";
import { Hint, Stack } from "components/layout";
import { Segments } from "components/Segments";
import { ThemedText } from "components/ThemedText";
import { Touchable } from "components/Touchable";
import { facts, useWords, type Words } from "i18n";
import {
  SEASONS,
  SUN_HOURS,
  type DayIndex,
  type Season,
  type System,
} from "sizing";
import { CORNERS, usePalette } from "utils/theme";
import { TableLine } from "./TableLine";

const WIDTHS = { head: 120, cell: 62 };
const SEASON_OF_DAY = ["summer", "winter"] as const;

export type HoursByDay = Partial<Record<DayIndex, number>>;

export function areSeasons({ t }: Words, names: System["dayNames"]): boolean {
  return SEASON_OF_DAY.every(
    (season, day) => names?.[day] === t(`days.${season}`),
  );
}

function Cell({
  label,
  hours,
  isChosen,
  onPress,
}: {
  label: string;
  hours: number;
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  const { amount, number } = useWords();
  const { accent, outline } = usePalette();
  const colors = isChosen
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: outline };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={facts(label, amount(hours, "h"))}
      onPress={onPress}
      style={[styles.box, colors]}
    >
      <ThemedText look="label" tone={isChosen ? "onAccent" : "ink"} centred>
        {number(hours)}
      </ThemedText>
    </Touchable>
  );
}

interface TableProps {
  dayNames: System["dayNames"];
  /** The hours as they stand, to mark their cells. */
  hours: Record<DayIndex, number | null>;
  onPick: (hours: HoursByDay) => void;
}

/** Days named summer and winter each have their column, and a place fills both. */
function Table({ dayNames, hours, onPick }: TableProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [target, setTarget] = useState<DayIndex | "both">("both");
  const isSeasonal = areSeasons(words, dayNames);
  const seasons: readonly Season[] = isSeasonal ? SEASON_OF_DAY : SEASONS;

  function daysOf(season: Season): DayIndex[] {
    if (isSeasonal) return [season === "summer" ? 0 : 1];
    if (!dayNames) return [0];
    return target === "both" ? [0, 1] : [target];
  }

  function lineOf(row: (typeof SUN_HOURS)[number]): ReactElement {
    const name = t(`sun.place.${row.band}`);
    const place = (
      <>
        <ThemedText look="small">{name}</ThemedText>
        <ThemedText look="caption" tone="muted">
          {t(`sun.latitude.${row.band}`)}
        </ThemedText>
      </>
    );
    const cells = seasons.map((season) => (
      <Cell
        key={season}
        label={facts(name, t(`days.${season}`))}
        hours={row[season]}
        isChosen={daysOf(season).every((day) => hours[day] === row[season])}
        onPress={() =>
          onPick(
            Object.fromEntries(daysOf(season).map((day) => [day, row[season]])),
          )
        }
      />
    ));
    const fillBoth = (): void => onPick({ 0: row.summer, 1: row.winter });
    return (
      <TableLine
        key={row.band}
        widths={WIDTHS}
        head={
          isSeasonal ? <Touchable onPress={fillBoth}>{place}</Touchable> : place
        }
        cells={cells}
      />
    );
  }

  return (
    <Stack gap={8}>
      <Hint>{t(isSeasonal ? "sun.tapPlace" : "sun.tapCell")}</Hint>
      {dayNames && !isSeasonal && (
        <Segments<typeof target>
          label={t("sun.forDay")}
          options={["both", 0, 1]}
          labelOf={(day) => (day === "both" ? t("sun.both") : dayNames[day])}
          value={target}
          onChange={setTarget}
        />
      )}
      <TableLine
        widths={WIDTHS}
        cells={seasons.map((season) => (
          <ThemedText
            key={season}
            look="caption"
            tone="muted"
            centred
            aria-hidden
          >
            {t(`days.${season}`)}
          </ThemedText>
        ))}
      />
      {SUN_HOURS.map(lineOf)}
    </Stack>
  );
}

/** Full-sun hours by place and season. `isOffered` opens it, and leaves it to the user to close. */
export function SunTable({
  isOffered,
  ...table
}: TableProps & { isOffered: boolean }): ReactElement {
  const { t } = useWords();
  return (
    <Fold title={t("sun.title")} startsOpen={isOffered}>
      <Table {...table} />
    </Fold>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: CORNERS.field,
  },
});
