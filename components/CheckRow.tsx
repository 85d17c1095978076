import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Hint, Wrap } from "./layout";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface CheckRowProps {
  title: string;
  /** Stands at the right, or under a title that needs the room. */
  detail: string;
  isTicked: boolean;
  onToggle: () => void;
}

export function CheckRow({
  title,
  detail,
  isTicked,
  onToggle,
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isTicked ? "checked" : "unchecked"}
        tone={isTicked ? "accent" : "muted"}
      />
      <Wrap style={styles.texts}>
        <ThemedText>{title}</ThemedText>
        <Hint>{detail}</Hint>
      </Wrap>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, alignItems: "center", rowGap: 0, paddingVertical: 6 },
});
