import { useDeferredValue, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AddCard } from "components/buttons";
import { Wrap } from "components/layout";
import { Reveal, useNewRowId } from "components/page/Reveal";
import { useWords } from "i18n";
import { SystemCard } from "./SystemCard";

const TWO_COLUMNS_FROM = 600;
const LEAST_ROW_HEIGHT = 108;

interface SystemListProps {
  systemIds: readonly string[];
  onAdd: () => void;
  onOpen: (systemId: string) => void;
}

export function SystemList({
  systemIds,
  onAdd,
  onOpen,
}: SystemListProps): ReactElement {
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
  const columns = width >= TWO_COLUMNS_FROM ? 2 : 1;
  // The first frame draws only what fits the screen.
  const drawn = useDeferredValue(
    Infinity,
    columns * Math.floor(height / LEAST_ROW_HEIGHT),
  );
  const newId = useNewRowId(systemIds.map((id) => ({ id })));
  const cell = { width: columns > 1 ? "49%" : "100%" } as const;
  return (
    <Wrap gap={0} style={{ rowGap: 12 }}>
      {systemIds.slice(0, drawn).map((id) => (
        <View key={id} style={cell}>
          <Reveal isNew={id === newId}>
            <SystemCard systemId={id} onOpen={onOpen} />
          </Reveal>
        </View>
      ))}
      <View style={cell}>
        <AddCard label={t("systems.add")} onPress={onAdd} />
      </View>
    </Wrap>
  );
}
