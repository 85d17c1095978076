import type { ReactElement } from "react";
import { Card, Hint, Section } from "components/layout";
import { FindingList } from "components/Notice";
import { Sheet } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { Fact } from "components/Row";
import {
  assumptionTexts,
  batteryFuseTexts,
  sentences,
  useWords,
  workingSteps,
} from "i18n";
import type { CircuitResult, LengthUnit } from "sizing";

interface WorkingSheetProps {
  circuit: CircuitResult;
  lengthUnit: LengthUnit;
  onClose: () => void;
}

export function WorkingSheet({
  circuit,
  lengthUnit,
  onClose,
}: WorkingSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { run } = circuit;
  const { standard, insulation } = circuit.chosenSize ?? run;
  const assumptions = [
    ...assumptionTexts(words, standard, insulation),
    sentences(
      `${t("cable.routing")}:`,
      t(`cable.hint.${run.routing}`),
      run.engineSpace && t("cable.engineSpaceHint"),
    ),
    ...batteryFuseTexts(words, run, run.fuseRequirement.breakingA !== null),
    t("app.disclaimer"),
  ];
  return (
    <Sheet title={t("working.title")} onClose={onClose}>
      <Scroll>
        <FindingList findings={circuit.findings} />
        {workingSteps(words, circuit, lengthUnit).map(
          ({ label, value, how }) => (
            <Card key={label} gap={2}>
              <Fact label={label} value={value} />
              {how.map((line) => (
                <Hint key={line}>{line}</Hint>
              ))}
            </Card>
          ),
        )}
        <Section title={t("working.assumptions")}>
          {assumptions.map((text) => (
            <Hint key={text}>{text}</Hint>
          ))}
        </Section>
      </Scroll>
    </Sheet>
  );
}
