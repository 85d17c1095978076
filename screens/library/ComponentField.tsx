import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "components/buttons";
import { Icon } from "components/Icon";
import { Card, Fill, Line } from "components/layout";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import { componentName, useWords } from "i18n";
import type { Component } from "sizing";
import { useStableCallback } from "utils/useStableCallback";

interface ComponentFieldProps {
  label: string;
  component: Component | null;
  onPick: () => void;
  onDetach: () => void;
}

export function ComponentField({
  label,
  component,
  onPick,
  onDetach,
}: ComponentFieldProps): ReactElement {
  const { t } = useWords();
  const pick = useStableCallback(onPick);
  const detach = useStableCallback(onDetach);
  return (
    <Card style={styles.card}>
      <Line gap={0}>
        <Touchable onPress={pick} style={styles.pick}>
          <Fill>
            <ThemedText look="label">{label}</ThemedText>
            <ThemedText look="small" tone={component ? "ink" : "muted"}>
              {component ? componentName(component) : t("library.none")}
            </ThemedText>
          </Fill>
          {!component && <Icon name="next" tone="muted" />}
        </Touchable>
        {component && (
          <IconButton
            icon="close"
            round
            label={t("library.detach", { name: componentName(component) })}
            onPress={detach}
          />
        )}
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: 8 },
  pick: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingVertical: 10,
  },
});
