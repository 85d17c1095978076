import type { ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextInputProps,
} from "react-native";
import { ThemedText } from "components/ThemedText";

const LEAST_INLINE_WIDTH = 130;
/** TalkBack reads a filled field's text in place of its own label, but still reads a caption that it points to. */
const NAMES_THE_INPUT = Platform.OS === "android";

interface Caption {
  id: string;
  label: string;
  unit?: string;
}

const inBrackets = (unit?: string): string => (unit ? ` (${unit})` : "");

/** Gives the input under a caption its name. */
export function nameProps({ id, label, unit }: Caption): TextInputProps {
  return NAMES_THE_INPUT
    ? { "aria-labelledby": id }
    : { "aria-label": label + inBrackets(unit) };
}

export function FieldCaption({
  id,
  label,
  unit,
  isInline,
  isHidden,
}: Caption & { isInline: boolean; isHidden?: boolean }): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  if (isHidden) {
    return NAMES_THE_INPUT ? (
      <Text nativeID={id} style={[styles.spokenOnly, styles.outOfFlow]}>
        {label + inBrackets(unit)}
      </Text>
    ) : null;
  }
  return (
    <ThemedText
      look="label"
      {...(NAMES_THE_INPUT ? { nativeID: id } : { "aria-hidden": true })}
      style={
        isInline && { flexGrow: 1, flexBasis: LEAST_INLINE_WIDTH * fontScale }
      }
    >
      {label}
      {NAMES_THE_INPUT && (
        <Text style={styles.spokenOnly}>{inBrackets(unit)}</Text>
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  spokenOnly: { fontSize: 1, color: "transparent" },
  outOfFlow: { position: "absolute" },
});
