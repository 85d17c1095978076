import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { ActionButton } from "components/buttons";
import { Hint, Stack } from "components/layout";
import { Page, pageStyles } from "components/page/Page";
import { ThemedText } from "components/ThemedText";
import { facts, useWords } from "i18n";
import type { Plan } from "sizing";
import type { Data } from "store";
import { dateText } from "./dateText";

export interface PreviewProps {
  fileName: string;
  data: Data;
  savedAt: Date | null;
  onClose: () => void;
  onImported: () => void;
}

interface PreviewPageProps<Item> extends PreviewProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Null where there is nothing to import. */
  onImport: (() => Promise<void>) | null;
  /** The choices for the whole file. */
  children: ReactNode;
}

/** A file's name, and a card for each system that it concerns. Nothing is stored until "Import". */
export function PreviewPage<Item extends { plan: Plan }>({
  fileName,
  data,
  savedAt,
  items,
  renderItem,
  onImport,
  onClose,
  children,
}: PreviewPageProps<Item>): ReactElement {
  const words = useWords();
  const { t } = words;
  const header = (
    <Stack>
      <Stack gap={2}>
        <ThemedText look="strong">{fileName}</ThemedText>
        <Hint>
          {facts(
            t("backup.systems", { count: data.systems.length }),
            savedAt && dateText(words, savedAt),
          )}
        </Hint>
      </Stack>
      {children}
    </Stack>
  );
  return (
    <Page
      title={t("backup.open")}
      onClose={onClose}
      footer={
        onImport ? (
          <ActionButton label={t("backup.import")} onPress={onImport} />
        ) : (
          <ActionButton
            look="quiet"
            label={t("backup.nothingNew")}
            onPress={onClose}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        contentContainerStyle={pageStyles.content}
        data={items}
        keyExtractor={({ plan }) => plan.system.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => renderItem(item)}
      />
    </Page>
  );
}
