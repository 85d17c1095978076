import { type ReactElement } from "react";
import { View } from "react-native";
import { Fold } from "components/Fold";
import { FormScroll } from "components/form/FormScroll";
import { Stack } from "components/layout";
import { useWords } from "i18n";
import { ChemistryChoice } from "screens/editing/choices";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { findingsAbout, type Plan } from "sizing";
import { bankEvaluationOf } from "store";
import { planFor } from "./bankActions";
import { BatteryCards } from "./BatteryCards";
import { ChargeChart } from "./ChargeChart";
import { ChemistryTable } from "./ChemistryTable";
import { Conditions, DaysLink } from "./Conditions";
import { DialSlider, useDials } from "./dials";
import { Headline } from "./Headline";
import { Runtimes } from "./Runtimes";
import { SizingWorking } from "./SizingWorking";
import { Suggestions } from "./Suggestions";

function Banks({ plan }: { plan: Plan }): ReactElement {
  const { bank, findings } = bankEvaluationOf(plan);
  // This page is itself the answer to "no battery yet".
  const shown = findingsAbout(findings, { kind: "bank" }).filter(
    ({ code }) => code !== "noBattery",
  );
  return (
    <>
      <FixableFindings plan={plan} findings={shown} />
      <BatteryCards plan={plan} />
      {bank.recommendedAh > 0 && (
        <>
          <Suggestions plan={plan} />
          <ChargeChart plan={plan} />
        </>
      )}
    </>
  );
}

function Details({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useWords();
  if (bankEvaluationOf(plan).bank.recommendedAh === 0) return null;
  return (
    <>
      <Fold title={t("planner.why")}>
        <SizingWorking plan={plan} />
      </Fold>
      <Fold title={t("planner.compare.title")}>
        <ChemistryTable plan={plan} />
      </Fold>
      <Fold title={t("planner.runtime.title")}>
        <Runtimes plan={plan} />
      </Fold>
    </>
  );
}

export function BatteriesTab({ stored }: { stored: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { plan, trailing, dials } = useDials(stored);
  return (
    <FormScroll>
      <Headline plan={plan} />
      <ChemistryChoice
        value={bankEvaluationOf(stored).bank.demand.chemistry}
        onChange={(chemistry) => planFor(words, stored, chemistry)}
      />
      <Stack gap={0}>
        <DialSlider
          dials={dials}
          name="autonomy"
          label={t("systemEditor.autonomy")}
        />
        <DialSlider dials={dials} name="depth" label={t("planner.depth")} />
        {stored.system.dayNames && <DaysLink system={stored.system} />}
      </Stack>
      <Banks plan={trailing} />
      <View>
        <Conditions plan={plan} dials={dials} />
        <Details plan={trailing} />
      </View>
    </FormScroll>
  );
}
