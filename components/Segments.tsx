import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";
import { Hint, Stack } from "./layout";
import { Tap } from "./Tap";
import { Type } from "./Type";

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

export function Segments<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
  asTabs,
}: SegmentsProps<Value> & { asTabs?: boolean }): ReactElement {
  const palette = usePalette();
  const asChips = options.length > MOST_IN_TRACK;
  const segment = (option: Value): ReactElement => {
    const isChosen = option === value;
    const state = asTabs
      ? ({ role: "tab", "aria-selected": isChosen } as const)
      : ({ role: "radio", "aria-checked": isChosen } as const);
    return (
      <Tap
        key={option}
        {...state}
        onPress={() => (isChosen ? undefined : onChange(option))}
        style={asChips ? styles.chipTarget : styles.target}
      >
        <View
          style={[
            styles.segment,
            asChips && [styles.chip, { borderColor: palette.outline }],
            isChosen && {
              backgroundColor: palette.ink,
              borderColor: palette.ink,
            },
          ]}
        >
          <Type
            look="small"
            centred
            style={isChosen && { color: palette.page }}
          >
            {labelOf(option)}
          </Type>
        </View>
      </Tap>
    );
  };
  return (
    <View
      role={asTabs ? "tablist" : "radiogroup"}
      aria-label={label}
      style={
        asChips
          ? styles.chips
          : [styles.group, styles.track, { borderColor: palette.outline }]
      }
    >
      {asChips
        ? options.map(segment)
        : groupsOf(options).map((group) => (
            <View key={group[0]} style={styles.group}>
              {group.map(segment)}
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
      <Type look="label">{props.label}</Type>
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
    flexGrow: 0,
    borderWidth: 1,
    borderRadius: 23,
    paddingHorizontal: 3,
  },
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    maxWidth: "100%",
  },
  target: { flexGrow: 1, maxWidth: "100%", paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 19,
  },
});
