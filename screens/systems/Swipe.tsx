import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/Swipeable";
import { Icon, type IconName } from "components/Icon";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import { CORNERS, usePalette } from "utils/theme";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: "accent" | "error";
  run: () => Promise<void>;
}

interface SwipeProps {
  actions: SwipeAction[];
  /** Letting go of a mouse swipe also presses the card, so the card must ignore presses while open. */
  children: (isOpen: boolean) => ReactNode;
}

/** Not on ReanimatedSwipeable, whose worklets would be set up for every card before the first screen. */
export function Swipe({ actions, children }: SwipeProps): ReactElement {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);

  // While closed the actions are only their width, so that neither keyboard nor screen reader meets them.
  const renderActions = (
    _progress: unknown,
    _translation: unknown,
    row: Swipeable,
  ): ReactElement[] =>
    actions.map(({ label, icon, tone, run }) => (
      <View key={label} style={styles.slot}>
        {isOpen && (
          <Touchable
            style={[styles.action, { backgroundColor: palette[`${tone}Wash`] }]}
            onPress={() => {
              row.close();
              return run();
            }}
          >
            <Icon name={icon} tone={tone} />
            <ThemedText look="caption" tone={tone} centred>
              {label}
            </ThemedText>
          </Touchable>
        )}
      </View>
    ));

  return (
    <View testID="swipe">
      <Swipeable
        renderRightActions={renderActions}
        overshootRight={false}
        // A native animation hides the actions' place from React, which then drops taps on them.
        useNativeAnimations={false}
        onSwipeableOpenStartDrag={() => setOpen(true)}
        onSwipeableClose={() => setOpen(false)}
      >
        {children(isOpen)}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: 96, paddingLeft: 8 },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: CORNERS.card,
  },
});
