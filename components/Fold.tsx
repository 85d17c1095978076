import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Divider, Stack } from "./layout";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface FoldProps {
  title: string;
  summary?: string;
  /** Opens it, for a fold that hides a field with an error. */
  mustOpen?: boolean;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Fold({
  title,
  summary,
  mustOpen,
  startsOpen = false,
  children,
}: FoldProps): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) setOpen(true);
  return (
    <View>
      <Divider />
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <Row
          title={title}
          detail={summary}
          end={<Icon name={isOpen ? "fold" : "unfold"} tone="muted" />}
        />
      </Touchable>
      {isOpen && (
        <Stack gap={16} style={styles.body}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 56, paddingVertical: 8, justifyContent: "center" },
  body: { paddingBottom: 16 },
});
