import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, type IconName } from "components/Icon";
import { Tap } from "components/Tap";
import { Type } from "components/Type";
import { CORNERS, usePalette } from "utils/theme";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: "accent" | "error";
  run: () => Promise<void>;
}

export interface SwipeProps {
  actions: SwipeAction[];
  /** Letting go of a mouse swipe also presses the card, so the card must ignore presses while open. */
  children: (isOpen: boolean) => ReactNode;
}

export function Swipe({ actions, children }: SwipeProps): ReactElement {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);

  // While closed the actions are only their width, so that neither keyboard nor screen reader meets them.
  const renderActions = (
    _progress: unknown,
    _translation: unknown,
    row: SwipeableMethods,
  ): ReactElement[] =>
    actions.map(({ label, icon, tone, run }) => (
      <View key={label} style={styles.slot}>
        {isOpen && (
          <Tap
            style={[styles.action, { backgroundColor: palette[`${tone}Wash`] }]}
            onPress={() => {
              row.close();
              return run();
            }}
          >
            <Icon name={icon} tone={tone} />
            <Type look="caption" tone={tone} centred>
              {label}
            </Type>
          </Tap>
        )}
      </View>
    ));

  return (
    <GestureHandlerRootView testID="swipe" style={styles.root}>
      <Swipeable
        renderRightActions={renderActions}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setOpen(true)}
        onSwipeableClose={() => setOpen(false)}
      >
        {children(isOpen)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  slot: { width: 96, paddingLeft: 8 },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: CORNERS.card,
  },
});
