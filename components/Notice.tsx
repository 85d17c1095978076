import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  facts,
  findingHeadline,
  findingText,
  findingTitle,
  useWords,
} from "i18n";
import { problemsIn, type Finding, type Severity } from "sizing";
import { usePalette } from "utils/theme";
import { Icon } from "./Icon";
import { Card, Fill, Line } from "./layout";
import { Touchable } from "./Touchable";
import { ThemedText } from "./ThemedText";

function toneOf(severity: Severity): "muted" | "warning" | "error" {
  return severity === "note" ? "muted" : severity;
}

interface NoticeProps {
  severity: Severity;
  /** What it is about, where the screen does not say so. */
  about?: string;
  title?: string;
  text: string;
  /** For its texts only, so that its children can be buttons of their own. */
  onPress?: () => unknown;
  children?: ReactNode;
}

export function Notice({
  severity,
  about,
  title,
  text,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  const tone = toneOf(severity);
  const head = (
    <Line gap={10} style={styles.top}>
      <Icon name={severity} size={20} tone={tone} />
      <Fill>
        <ThemedText look="caps" tone={tone}>
          {facts(t(`status.${severity}`), about)}
        </ThemedText>
        {title ? <ThemedText look="strong">{title}</ThemedText> : null}
        <ThemedText look="small">{text}</ThemedText>
      </Fill>
      {onPress && <Icon name="next" size={20} tone="muted" />}
    </Line>
  );
  return (
    <Card
      style={
        severity !== "note" && { backgroundColor: palette[`${severity}Wash`] }
      }
    >
      {onPress ? <Touchable onPress={onPress}>{head}</Touchable> : head}
      {children}
    </Card>
  );
}

export function FindingNotice({
  finding,
  ...rest
}: { finding: Finding } & Pick<
  NoticeProps,
  "about" | "onPress" | "children"
>): ReactElement {
  const words = useWords();
  return (
    <Notice
      {...rest}
      severity={finding.severity}
      title={findingTitle(words, finding)}
      text={findingText(words, finding)}
    />
  );
}

/** The worst error or warning in one line, for a row that leads to the rest. */
export function FindingLine({
  findings,
}: {
  findings: readonly Finding[];
}): ReactElement | null {
  const words = useWords();
  const [worst] = problemsIn(findings);
  if (!worst) return null;
  const tone = toneOf(worst.severity);
  return (
    <Line gap={6}>
      <Icon name={worst.severity} size={18} tone={tone} />
      <ThemedText look="label" tone={tone}>
        {findingHeadline(words, worst)}
      </ThemedText>
    </Line>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
