import type { ReactElement } from "react";
import { Card, Hint, Section } from "components/layout";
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
import type { DraftContext } from "screens/editing/useDraft";
import { FixableFindings } from "screens/fixes/FixableFindings";
import type { CircuitResult } from "sizing";

interface WorkingSheetProps {
  draft: DraftContext;
  circuit: CircuitResult;
}

export function WorkingSheet({
  draft: { plan, fix, cover },
  circuit,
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
    <Sheet title={t("working.title")} onClose={() => cover(null)}>
      <Scroll>
        <FixableFindings plan={plan} findings={circuit.findings} onFix={fix} />
        {workingSteps(words, circuit, plan.system.lengthUnit).map(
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
