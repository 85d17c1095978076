import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { describedBy, FoldingHint, useControlHint } from "./form/hints";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  /** Always on show, for what must be read before the switch is used. */
  detail?: string;
  /** Shows once it has been used. */
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is one large target with one name. */
export function Toggle({
  label,
  detail,
  hint,
  value,
  onChange,
}: ToggleProps): ReactElement {
  const palette = usePalette();
  const help = useControlHint(hint);
  const press = useStableCallback(() => {
    help.show();
    return onChange(!value);
  });
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? palette.accent : palette.outline },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: palette.knob }]} />
    </View>
  );
  return (
    <View>
      <Touchable
        {...describedBy(help)}
        onFocus={help.show}
        role="switch"
        aria-checked={value}
        onPress={press}
        style={styles.row}
      >
        <Row title={label} detail={detail} end={track} />
      </Touchable>
      <FoldingHint {...help} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: 15 },
  on: { alignItems: "flex-end" },
  knob: { width: 24, height: 24, borderRadius: 12 },
});
