import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { AddCard } from "components/buttons";
import { pageStyles } from "components/page/Page";
import { useWords } from "i18n";
import type { System } from "sizing";
import { loadSwipe } from "./loadSwipe";
import type { SwipeProps } from "./Swipe";
import { SystemCard } from "./SystemCard";

const TWO_COLUMNS_FROM = 600;
const LEAST_ROW_HEIGHT = 108;
const SWIPE_DELAY_MS = 300;

interface SystemListProps {
  systems: readonly System[];
  header: ReactElement | null;
  onAdd: () => void;
}

/** Gestures and their animations are most of the app's start-up, so they join after the first screen. */
function useSwipe(): ComponentType<SwipeProps> | null {
  const [swipe, setSwipe] = useState<ComponentType<SwipeProps> | null>(null);
  useEffect(() => {
    // Each card's menu does the same, so a failed load costs nothing but the gesture.
    const timer = setTimeout(
      () =>
        void loadSwipe().then(
          (loaded) => setSwipe(() => loaded),
          () => {},
        ),
      SWIPE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return swipe;
}

export function SystemList({
  systems,
  header,
  onAdd,
}: SystemListProps): ReactElement {
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
  const swipe = useSwipe();
  const columns = width >= TWO_COLUMNS_FROM ? 2 : 1;
  return (
    <FlatList
      key={columns}
      data={systems}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && styles.columns}
      initialNumToRender={Math.ceil(height / LEAST_ROW_HEIGHT)}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<AddCard label={t("systems.add")} onPress={onAdd} />}
      renderItem={({ item }) => (
        <View style={columns > 1 && styles.column}>
          <SystemCard systemId={item.id} Swipe={swipe} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  columns: { justifyContent: "space-between" },
  column: { width: "49%" },
});
