import type { ReactElement } from "react";
import { View } from "react-native";
import { Fold } from "components/Fold";
import { FormScroll } from "components/form/FormScroll";
import { Stack } from "components/layout";
import { FindingList } from "components/Notice";
import { useWords } from "i18n";
import { ChemistryChoice } from "screens/editing/choices";
import { findingsAbout, type Plan } from "sizing";
import { BatteryCards } from "./BatteryCards";
import { ChargeChart } from "./ChargeChart";
import { ChemistryTable } from "./ChemistryTable";
import { Conditions } from "./Conditions";
import { DialSlider } from "./DialSlider";
import { Headline } from "./Headline";
import { Runtimes } from "./Runtimes";
import { SizingWorking } from "./SizingWorking";
import { Suggestions } from "./Suggestions";
import { Trailing } from "./Trailing";
import { usePlanner, type Planner } from "./usePlanner";

function Banks({ planner }: { planner: Planner }): ReactElement {
  const { bank, findings } = planner.evaluation;
  const { forecast } = planner.advice;
  return (
    <>
      {/* This page is itself the answer to "no battery yet". */}
      <FindingList
        findings={findingsAbout(findings, { kind: "bank" }).filter(
          ({ code }) => code !== "noBattery",
        )}
      />
      <BatteryCards plan={planner.plan} findings={findings} />
      {bank.recommendedAh > 0 && <Suggestions planner={planner} />}
      {forecast && (
        <ChargeChart forecast={forecast} capacityAh={bank.plannedAh} />
      )}
    </>
  );
}

function Details({ planner }: { planner: Planner }): ReactElement | null {
  const { t } = useWords();
  if (planner.evaluation.bank.recommendedAh === 0) return null;
  return (
    <>
      <Fold title={t("working.title")}>
        <SizingWorking planner={planner} />
      </Fold>
      <Fold title={t("planner.compare.title")}>
        <ChemistryTable planner={planner} />
      </Fold>
      <Fold title={t("planner.runtime.title")}>
        <Runtimes planner={planner} />
      </Fold>
    </>
  );
}

export function BatteriesTab({ stored }: { stored: Plan }): ReactElement {
  const { t } = useWords();
  const planner = usePlanner(stored);
  return (
    <FormScroll>
      <Headline planner={planner} />
      <ChemistryChoice
        value={planner.evaluation.bank.demand.chemistry}
        onChange={planner.planFor}
      />
      <Stack gap={0}>
        <DialSlider
          planner={planner}
          dial="autonomyDays"
          label={t("systemEditor.autonomy")}
        />
        <DialSlider
          planner={planner}
          dial="dodPct"
          label={t("planner.depth")}
        />
      </Stack>
      <Trailing planner={planner} Part={Banks} />
      <View>
        <Conditions planner={planner} />
        <Trailing planner={planner} Part={Details} />
      </View>
    </FormScroll>
  );
}
