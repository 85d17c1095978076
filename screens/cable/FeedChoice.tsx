import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { feedName, useWords } from "i18n";
import type { DraftContext } from "screens/editing/useDraft";
import type { Cable, Plan } from "sizing";
import { useStableCallback } from "utils/useStableCallback";

interface FeedChoiceProps {
  draft?: DraftContext & { form: { values: Cable } };
  plan?: Plan;
  feeds?: readonly string[];
  value?: string;
  onChange?: (feed: string) => void;
}

export function FeedChoice(props: FeedChoiceProps): ReactElement {
  const { draft } = props;
  const words = useWords();
  const { t } = words;
  const plan = (draft?.plan ?? props.plan) as Plan;
  const { value = "bus", gainedM = 0 } = draft?.feed ?? { value: props.value };
  const choose = useStableCallback((feed: string) =>
    (draft?.feed.choose ?? props.onChange)?.(feed),
  );
  const { lengthUnit } = plan.system;
  return (
    <Choice
      label={t("cable.feed")}
      detail={
        gainedM > 0
          ? t("cable.lengthGrew", {
              gained: words.length(gainedM, lengthUnit),
              length: words.length(
                draft?.form.values.lengthOneWayM ?? null,
                lengthUnit,
              ),
            })
          : undefined
      }
      hint={
        value === "bus" || value === "battery"
          ? t(`cable.feedHint.${value}`)
          : undefined
      }
      options={draft?.feeds() ?? props.feeds ?? []}
      labelOf={(feed) => feedName(words, plan, feed)}
      value={value}
      onChange={choose}
    />
  );
}
