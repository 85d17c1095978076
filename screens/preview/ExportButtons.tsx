import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { ActionButton } from "components/buttons";
import { Hint, Line, Wrap } from "components/layout";
import { showToast } from "components/page/toast";
import type { DocumentRequest } from "documents/compose";
import type { Format } from "documents/export/fileName";
import { useExporter } from "documents/export/useExporter";
import { useWords } from "i18n";
import { afterPaint } from "utils/afterPaint";
import { usePalette } from "utils/theme";
import { requestOf } from "./requestOf";

/** One export at a time in the whole app: Android throws on a second share sheet. */
const useRunning = create<{ kind: DocumentRequest["kind"] | null }>(() => ({
  kind: null,
}));

/** A preview has PDF and PNG. The report has one main button. */
export function ExportButtons({
  plan,
  kind,
}: Pick<DocumentRequest, "plan" | "kind">): ReactElement {
  const words = useWords();
  const { t } = words;
  const { accent } = usePalette();
  const isReport = kind === "report";
  const exporter = useExporter();
  const isRunning = useRunning((running) => running.kind === kind);

  async function run(format: Format): Promise<void> {
    if (useRunning.getState().kind) return;
    useRunning.setState({ kind });
    await afterPaint();
    const outcome = await exporter
      .run(requestOf(plan, kind, words), format)
      .catch(() => "failed" as const);
    useRunning.setState({ kind: null });
    showToast(
      t(`documents.outcome.${outcome}`),
      outcome === "full" || outcome === "failed",
    );
  }

  const button = (format: Format, label: string): ReactElement => (
    <ActionButton
      compact={!isReport}
      grow
      look={isRunning ? "unavailable" : isReport ? "filled" : "outlined"}
      label={label}
      fullLabel={isReport ? label : `${label}: ${t(`documents.${kind}`)}`}
      onPress={() => run(format)}
    />
  );

  return (
    <View>
      {isRunning && (
        <Line style={styles.progress}>
          <ActivityIndicator
            color={accent}
            aria-label={t("documents.preparing")}
          />
          <Hint>{t("documents.preparing")}</Hint>
        </Line>
      )}
      <Wrap gap={8}>
        {button("pdf", t("documents.exportPdf"))}
        {!isReport && button("png", t("documents.exportPng"))}
      </Wrap>
      {exporter.stage}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: "center", paddingBottom: 8 },
});
