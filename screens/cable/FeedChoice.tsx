import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { feedName, useWords } from "i18n";
import type { DraftContext } from "screens/editing/useDraft";
import { useStableCallback } from "utils/useStableCallback";

export function FeedChoice({
  draft: { plan, feed, feeds },
}: {
  draft: DraftContext;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { value, grown } = feed;
  const choose = useStableCallback(feed.choose);
  const { lengthUnit } = plan.system;
  return (
    <Choice
      label={t("cable.feed")}
      detail={
        grown &&
        t("cable.lengthGrew", {
          gained: words.length(grown.toM - grown.fromM, lengthUnit),
          length: words.length(grown.toM, lengthUnit),
        })
      }
      hint={
        value === "bus" || value === "battery"
          ? t(`cable.feedHint.${value}`)
          : undefined
      }
      options={feeds()}
      labelOf={(option) => feedName(words, plan, option)}
      value={value}
      onChange={choose}
    />
  );
}
