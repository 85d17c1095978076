import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "i18n";
import type { Status } from "sizing";
import { CORNERS, usePalette } from "utils/theme";
import { Icon } from "./Icon";
import { Line } from "./layout";
import { ThemedText } from "./ThemedText";

export function StatusBadge({
  status,
  label,
}: {
  status: Status;
  label?: string;
}): ReactElement {
  const { t } = useWords();
  const tone = status === "ok" ? "accent" : status;
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <Line gap={4} style={[styles.badge, { backgroundColor }]}>
      <Icon name={status} size={16} tone={tone} />
      <ThemedText look="label" tone={tone}>
        {label ?? t(`status.${status}`)}
      </ThemedText>
    </Line>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: CORNERS.pill,
  },
});
