import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { pageStyles } from "components/page/Page";
import { usePalette } from "utils/theme";

interface MessageProps {
  title: string;
  text: string;
  action: ComponentProps<typeof ActionButton> | null;
}

/** A whole screen that needs no navigator. */
export function Message({ title, text, action }: MessageProps): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor }}>
      <ScrollView contentContainerStyle={pageStyles.content}>
        <EmptyState icon="note" title={title} text={text} level={1} />
        {action && <ActionButton {...action} />}
      </ScrollView>
    </SafeAreaView>
  );
}
