import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { ask } from "components/page/messages";
import { sentences, subjectName, useWords } from "i18n";
import { saveUndoably } from "screens/editing/save";
import { asBuilt, type CircuitResult, type Plan } from "sizing";
import { changePlan, evaluationOf } from "store";
import { areEqual } from "store/equal";
import { openEditor } from "./openEditor";

const isThere = ({ run }: CircuitResult): boolean =>
  Boolean(run.givenWire?.isInstalled) && run.ownFuseA !== null;

/** Offered once a plan is more than one load, and for as long as it would change anything. */
export function MarkAsBuilt({ plan }: { plan: Plan }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { system, loads, batteries } = plan;
  const evaluation = evaluationOf(plan);
  if (
    loads.length + batteries.length < 2 ||
    areEqual(asBuilt(plan, evaluation), plan)
  )
    return null;
  const toBuild = evaluation.runs.flatMap(({ circuit }) =>
    circuit && !isThere(circuit) ? circuit : [],
  );
  const buysBatteries = batteries.some(({ owned }) => !owned);

  async function leadTo({ run, chosenSize }: CircuitResult): Promise<void> {
    const name = subjectName(words, plan, run.subject);
    const opens = await ask({
      title: t("built.notFinal", { name }),
      text: t(chosenSize ? "built.needsLength" : "built.needsFix"),
      answers: [{ label: t("built.open"), value: true, look: "filled" }],
    });
    if (opens) openEditor(navigation, system.id, run.subject);
  }

  async function mark(): Promise<void> {
    // A size that reads "at least" is a guess, and must not become a fact.
    const guess = toBuild.find(({ isLeast }) => isLeast !== false);
    if (guess) return leadTo(guess);
    const isBuilt = await ask({
      title: t("built.question"),
      text: sentences(
        toBuild.length > 0 && t("built.cables", { count: toBuild.length }),
        buysBatteries && t("built.batteries"),
        t("built.then"),
      ),
      answers: [{ label: t("built.action"), value: true, look: "filled" }],
    });
    if (!isBuilt) return;
    const change = changePlan(system.id, (now) =>
      asBuilt(now, evaluationOf(now)),
    );
    await saveUndoably(words, change, t("built.done"));
  }

  return <QuietLink label={t("built.action")} onPress={mark} />;
}
