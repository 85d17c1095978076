import { useNetworkState } from "expo-network";
import debounce from "lodash.debounce";
import { useEffect, useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { components } from "catalog";
import { searchComponents } from "catalog/search";
import { EmptyState } from "components/EmptyState";
import { Field } from "components/form/Field";
import { Hint, Stack } from "components/layout";
import { pageStyles } from "components/page/Page";
import { Segments } from "components/Segments";
import { useWords } from "i18n";
import type { Category, Component } from "sizing";
import { ComponentRow } from "./ComponentRow";

const SEARCH_DELAY_MS = 150;
const MAX_QUERY_LENGTH = 100;

interface ComponentListProps {
  categories: readonly Category[];
  useLabel: string;
  onUse: (component: Component) => unknown;
}

export function ComponentList({
  categories,
  useLabel,
  onUse,
}: ComponentListProps): ReactElement {
  const { t } = useWords();
  // The state starts empty, and that must not read as offline.
  const isOffline = useNetworkState().isConnected === false;
  const [category, setCategory] = useState<Category | "all">("all");
  const [text, setText] = useState("");
  const [query, setQuery] = useState("");
  const [search] = useState(() => debounce(setQuery, SEARCH_DELAY_MS));
  useEffect(() => () => search.cancel(), [search]);

  const labelOf = (option: Category | "all"): string =>
    t(`library.category.${option}`);
  const shown = category === "all" ? categories : [category];
  const found = searchComponents(
    components.filter((component) => shown.includes(component.category)),
    query,
  );

  function type(typed: string): void {
    setText(typed);
    search(typed);
  }

  return (
    <FlatList
      data={found}
      renderItem={({ item }) => (
        <ComponentRow
          component={item}
          isOffline={isOffline}
          useLabel={useLabel}
          onUse={onUse}
        />
      )}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        <Stack>
          <Field
            label={t("library.search")}
            text={text}
            error={null}
            refusals={0}
            onChangeText={type}
            autoCapitalize="none"
            maxLength={MAX_QUERY_LENGTH}
          />
          {categories.length > 1 && (
            <Segments
              label={t("library.categories")}
              options={["all", ...categories] as const}
              labelOf={labelOf}
              value={category}
              onChange={setCategory}
            />
          )}
          <Hint>{t("library.checkFigures")}</Hint>
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          small
          icon="library"
          title={t("library.noMatch")}
          text={t("library.noMatchText")}
        />
      }
    />
  );
}
