import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { describedBy, FoldingHint, useControlHint } from "./form/hints";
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

type Help = ReturnType<typeof useControlHint>;

interface SegmentProps {
  label: string;
  isChosen: boolean;
  isTab: boolean;
  isChip: boolean;
  help?: Help;
  onChoose: () => unknown;
}

function Segment({
  label,
  isChosen,
  isTab,
  isChip,
  help,
  onChoose,
}: SegmentProps): ReactElement {
  const palette = usePalette();
  const press = useStableCallback(() => {
    help?.show();
    return isChosen ? undefined : onChoose();
  });
  const state = isTab
    ? ({ role: "tab", "aria-selected": isChosen } as const)
    : ({ role: "radio", "aria-checked": isChosen } as const);
  const colors = isChosen
    ? { backgroundColor: palette.ink, borderColor: palette.ink }
    : { borderColor: palette.outline };
  return (
    <Touchable
      {...state}
      {...(help && isChosen && describedBy(help))}
      onFocus={help?.show}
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
  help,
}: SegmentsProps<Value> & { asTabs?: boolean; help?: Help }): ReactElement {
  const palette = usePalette();
  const asChips = options.length > MOST_IN_TRACK;
  const segment = (option: Value): ReactElement => (
    <Segment
      key={option}
      label={labelOf(option)}
      isChosen={option === value}
      isTab={asTabs}
      isChip={asChips}
      help={help}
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

/** Segments as a form field. Its `detail` is always on show, and its `hint` once it has been used. */
export function Choice<Value extends string | number>({
  detail,
  hint,
  ...props
}: SegmentsProps<Value> & { detail?: string; hint?: string }): ReactElement {
  const help = useControlHint(hint);
  return (
    <Stack gap={6}>
      <ThemedText look="label">{props.label}</ThemedText>
      <Segments {...props} help={hint ? help : undefined} />
      {detail ? <Hint>{detail}</Hint> : null}
      <FoldingHint {...help} />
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
