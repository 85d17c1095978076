import type { ComponentType, ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { AddCard } from "components/buttons";
import { pageStyles } from "components/page/Page";
import { useWords } from "i18n";
import type { System } from "sizing";
import type { SwipeProps } from "./Swipe";
import { SystemCard } from "./SystemCard";

const TWO_COLUMNS_FROM = 600;
const LEAST_ROW_HEIGHT = 108;

interface SystemListProps {
  systems: readonly System[];
  header: ReactElement | null;
  swipe: ComponentType<SwipeProps> | null;
  onAdd: () => void;
}

export function SystemList({
  systems,
  header,
  swipe,
  onAdd,
}: SystemListProps): ReactElement {
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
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
