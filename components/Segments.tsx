import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { Hint, Stack } from "./layout";
import { Touchable } from "./Touchable";
import { ThemedText } from "./ThemedText";

interface SegmentsProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => unknown;
}

/** More options than this never fit one line on a phone, and become chips. */
const MOST_IN_TRACK = 4;

/** Where one line is too narrow the options wrap in pairs, so that four become two and two. */
function groupsOf<Value>(options: readonly Value[]): Value[][] {
  const size = options.length === MOST_IN_TRACK ? 2 : 1;
  return Array.from({ length: options.length / size }, (_, group) =>
    options.slice(group * size, (group + 1) * size),
  );
}

interface SegmentProps {
  label: string;
  isChosen: boolean;
  isTab: boolean;
  isChip: boolean;
  onChoose: () => unknown;
}

function Segment({
  label,
  isChosen,
  isTab,
  isChip,
  onChoose,
}: SegmentProps): ReactElement {
  const palette = usePalette();
  const press = useStableCallback(() => (isChosen ? undefined : onChoose()));
  const state = isTab
    ? ({ role: "tab", "aria-selected": isChosen } as const)
    : ({ role: "radio", "aria-checked": isChosen } as const);
  const colors = isChosen
    ? { backgroundColor: palette.ink, borderColor: palette.ink }
    : { borderColor: palette.outline };
  return (
    <Touchable
      {...state}
      onPress={press}
      style={isChip ? styles.chipTarget : styles.target}
    >
      <View style={[styles.segment, isChip && styles.chip, colors]}>
        <ThemedText
          look="small"
          centred
          style={isChosen && { color: palette.page }}
        >
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

export function Segments<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
  asTabs = false,
}: SegmentsProps<Value> & { asTabs?: boolean }): ReactElement {
  const palette = usePalette();
  const asChips = options.length > MOST_IN_TRACK;
  const segment = (option: Value): ReactElement => (
    <Segment
      key={option}
      label={labelOf(option)}
      isChosen={option === value}
      isTab={asTabs}
      isChip={asChips}
      onChoose={() => onChange(option)}
    />
  );
  return (
    <View
      role={asTabs ? "tablist" : "radiogroup"}
      aria-label={label}
      style={
        asChips
          ? styles.chips
          : [styles.row, styles.track, { borderColor: palette.outline }]
      }
    >
      {asChips
        ? options.map(segment)
        : groupsOf(options).map((group) => (
            // The column keeps Yoga from giving each row of growing options a line of its own.
            <View key={group[0]} style={styles.group}>
              <View style={styles.row}>{group.map(segment)}</View>
            </View>
          ))}
    </View>
  );
}

/** Segments as a form field. */
export function Choice<Value extends string | number>({
  hint,
  ...props
}: SegmentsProps<Value> & { hint?: string }): ReactElement {
  return (
    <Stack gap={6}>
      <ThemedText look="label">{props.label}</ThemedText>
      <Segments {...props} />
      {hint ? <Hint>{hint}</Hint> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 5 },
  chipTarget: { maxWidth: "100%", paddingVertical: 3 },
  chip: { borderWidth: 1, paddingHorizontal: 11 },
  track: {
    borderWidth: 1,
    borderRadius: 23,
    paddingHorizontal: 3,
  },
  group: { flexGrow: 1, maxWidth: "100%" },
  row: { flexDirection: "row", flexWrap: "wrap" },
  target: { flexGrow: 1, maxWidth: "100%", paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 19,
  },
});
