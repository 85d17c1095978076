import { useDeferredValue, type ReactElement } from "react";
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
  // The headline follows a slider at once. What lies below the sliders follows as soon as there is time.
  const later = useDeferredValue(planner);
  const { forecast } = later.planning;
  const hasUse = later.evaluation.bank.recommendedAh > 0;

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
      <BatteryCards plan={later.plan} findings={later.evaluation.findings} />
      {hasUse && <Suggestions planner={later} />}
      {forecast && (
        <ChargeChart
          forecast={forecast}
          capacityAh={later.evaluation.bank.plannedAh}
        />
      )}
      <View>
        <Conditions planner={planner} />
        {hasUse && (
          <>
            <Fold title={t("working.title")}>
              <SizingWorking planner={later} />
            </Fold>
            <Fold title={t("planner.compare.title")}>
              <ChemistryTable planner={later} />
            </Fold>
            <Fold title={t("planner.runtime.title")}>
              <Runtimes planner={later} />
            </Fold>
          </>
        )}
      </View>
    </FormScroll>
  );
}
