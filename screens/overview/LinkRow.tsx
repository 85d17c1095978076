import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "components/Icon";
import { Row } from "components/Row";
import { Touchable } from "components/Touchable";

interface LinkRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** One of a card's rows, which leads to another screen. */
export function LinkRow({ onPress, ...row }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row {...row} end={<Icon name="next" tone="muted" />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "center" } });
