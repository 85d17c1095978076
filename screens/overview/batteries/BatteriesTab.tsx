import type { ReactElement } from "react";
import { View } from "react-native";
import { Fold } from "components/Fold";
import { FormScroll } from "components/form/FormScroll";
import { Stack } from "components/layout";
import { FindingList } from "components/Notice";
import { useWords } from "i18n";
import { ChemistryChoice } from "screens/shared/choices";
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
import { usePlanner } from "./usePlanner";

export function BatteriesTab({ stored }: { stored: Plan }): ReactElement {
  const { t } = useWords();
  const planner = usePlanner(stored);
  const { bank, findings } = planner.evaluation;
  const { forecast } = planner.planning;
  const hasUse = bank.recommendedAh > 0;

  return (
    <FormScroll>
      <Headline planner={planner} />
      <ChemistryChoice
        value={bank.demand.chemistry}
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
      {/* This page is itself the answer to "no battery yet". */}
      <FindingList
        findings={findingsAbout(findings, { kind: "bank" }).filter(
          ({ code }) => code !== "noBattery",
        )}
      />
      <BatteryCards plan={planner.plan} findings={findings} />
      {hasUse && <Suggestions planner={planner} />}
      {forecast && (
        <ChargeChart forecast={forecast} capacityAh={bank.plannedAh} />
      )}
      <View>
        <Conditions planner={planner} />
        {hasUse && (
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
        )}
      </View>
    </FormScroll>
  );
}
