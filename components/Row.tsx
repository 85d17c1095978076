import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { keepTogether } from "utils/keepTogether";
import { usePalette } from "utils/theme";
import { Icon, type IconName } from "./Icon";
import { Fill, Hint, Line } from "./layout";
import { ThemedText } from "./ThemedText";

interface RowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  /** Stands under the detail. */
  children?: ReactNode;
  end?: ReactNode;
}

export function Row({
  icon,
  title,
  detail,
  children,
  end,
}: RowProps): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <Line gap={12}>
      {icon && (
        <View style={[styles.circle, { backgroundColor }]}>
          <Icon name={icon} />
        </View>
      )}
      <Fill>
        <ThemedText look="strong">{keepTogether(title)}</ThemedText>
        {detail ? <Hint>{detail}</Hint> : null}
        {children}
      </Fill>
      {end}
    </Line>
  );
}

/** A name at the left and its value at the right. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Line style={styles.fact}>
      <ThemedText>{label}</ThemedText>
      <ThemedText look="strong">{value}</ThemedText>
    </Line>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  fact: { justifyContent: "space-between", flexWrap: "wrap", rowGap: 0 },
});
