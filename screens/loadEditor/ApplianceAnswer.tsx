import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { useWords } from "i18n";
import type { LoadUse } from "sizing";

export function ApplianceAnswer({
  use,
}: {
  use: LoadUse | undefined;
}): ReactElement {
  const { t, amount, amps } = useWords();
  return (
    <AnswerCard gap={6}>
      <Wrap>
        <Figure
          label={t("loads.dailyUse")}
          value={amount(use?.dailyWh ?? null, "Wh", 0)}
          tone="accent"
          share="45%"
        />
        <Figure
          label={t("loadEditor.fromBattery")}
          value={amps(use?.drawA ?? null)}
          share="45%"
        />
      </Wrap>
      <Hint>{t(use ? "loads.viaInverter" : "loadEditor.needsPower")}</Hint>
    </AnswerCard>
  );
}
