import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "components/buttons";
import { Icon } from "components/Icon";
import { Card, Fill, Line } from "components/layout";
import { Tap } from "components/Tap";
import { Type } from "components/Type";
import { productName, useWords } from "i18n";
import type { Component } from "sizing";
import { useStableCallback } from "utils/useStableCallback";

interface PartFieldProps {
  label: string;
  part: Component | null;
  onPick: () => void;
  onDetach: () => void;
}

export function PartField({
  label,
  part,
  onPick,
  onDetach,
}: PartFieldProps): ReactElement {
  const { t } = useWords();
  const pick = useStableCallback(onPick);
  const detach = useStableCallback(onDetach);
  return (
    <Card style={styles.card}>
      <Line gap={0}>
        <Tap onPress={pick} style={styles.pick}>
          <Fill>
            <Type look="label">{label}</Type>
            <Type look="small" tone={part ? "ink" : "muted"}>
              {part ? productName(part) : t("library.none")}
            </Type>
          </Fill>
          {!part && <Icon name="next" tone="muted" />}
        </Tap>
        {part && (
          <IconButton
            icon="close"
            round
            label={t("library.detach", { name: productName(part) })}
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
