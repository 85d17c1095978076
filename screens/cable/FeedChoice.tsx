import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { feedName, useWords } from "i18n";
import type { Plan } from "sizing";
import { useStableCallback } from "utils/useStableCallback";

interface FeedChoiceProps {
  plan: Plan;
  feeds: readonly string[];
  /** The hint while a block or an inverter is chosen. */
  otherHint?: string;
  value: string;
  onChange: (feed: string) => void;
}

export function FeedChoice({
  plan,
  feeds,
  otherHint,
  value,
  onChange,
}: FeedChoiceProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const choose = useStableCallback(onChange);
  return (
    <Choice
      label={t("cable.feed")}
      hint={
        value === "bus" || value === "battery"
          ? t(`cable.feedHint.${value}`)
          : otherHint
      }
      options={feeds}
      labelOf={(feed) => feedName(words, plan, feed)}
      value={value}
      onChange={choose}
    />
  );
}
