import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import type { Device } from "catalog/devices";
import { QuietLink } from "components/buttons";
import { Stack } from "components/layout";
import { feedName, useWords } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { confirmDiscard } from "screens/editing/useEditor";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  feedOfCharger,
  feedOfLoad,
  hasCircuit,
  type Finding,
  type Plan,
} from "sizing";
import { addPlan } from "store";
import type { Routes, ScreenProps } from "types";
import { freeName } from "utils/names";
import { applianceAnswerOf } from "./applianceAnswer";
import { CheckDifferences } from "./CheckDifferences";
import { AmountFields } from "./DrawFields";
import { reasonText } from "./loadFields";
import { keepingPower, LOAD, type LoadDraft } from "./loadKind";
import { emptyPlan, newLoad } from "./loadValues";
import { NameField } from "./NameField";
import { NameOffer } from "./NameOffer";
import { useRareFields } from "./RareFields";
import { SeveralDevices } from "./SeveralDevices";
import { useDuplicate } from "./useDuplicate";
import { UseFields } from "./UseFields";

const RARE_FIELDS = ["kind", "feed", "peak", "dutyPct", "makerFuseA"] as const;

/** A wrong voltage shows before there is a length, which must be measured from the converter's block. */
function shownFindings({ form, findingsOf }: LoadDraft): Finding[] | null {
  const subject = { kind: "load", id: form.values.id } as const;
  if (!form.isValid("amount", "peak")) return null;
  return findingsOf(subject) ?? findingsOf(subject, "deviceVoltage");
}

interface LoadEditorProps {
  plan: Plan;
  params: Routes["LoadEditor"];
  onSeveral?: (devices: readonly Device[]) => void;
}

function LoadEditor({
  plan,
  params,
  onSeveral,
}: LoadEditorProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { systemId, checkedIn } = params;
  const editor = keepingPower(
    useRowEditor(LOAD, plan, params, () =>
      newLoad(
        plan,
        freeName(plan.loads, (number) =>
          t("loadEditor.defaultName", { number }),
        ),
      ),
    ),
  );
  const { form, isNew, offered } = editor;
  const { id, name } = form.values;
  const isWired = hasCircuit(form.values);
  const circuit = editor.circuitOf({ kind: "load", id });
  const cable = { draft: editor, fields: form, circuit, offered };
  const rare = useRareFields({ draft: editor, fields: RARE_FIELDS });
  const feed = feedOfLoad(editor.plan, form.values);
  const hasCharger = plan.chargers.some(
    (each) => feedOfCharger(plan, each) === id,
  );
  const duplicate = useDuplicate(editor, plan);

  const saveWithSystem = (): Promise<void> =>
    editor.save({
      first: addPlan(plan),
      leave: () =>
        navigation.dispatch(StackActions.replace("Overview", { systemId })),
    });

  async function startSeveral(devices: readonly Device[]): Promise<void> {
    const hasTyped = form.isTyped("amount") || form.isTyped("lengthOneWayM");
    if (!hasTyped || (await confirmDiscard(words))) onSeveral?.(devices);
  }

  return (
    <EditorPage
      {...editor.page}
      {...(checkedIn?.id === systemId && { onSave: saveWithSystem })}
      {...(isWired
        ? answerOf(words, cable, reasonText(words, form.values))
        : applianceAnswerOf(words, editor))}
      title={t(isNew ? "loadEditor.newTitle" : "loadEditor.editTitle")}
    >
      {checkedIn && <CheckDifferences draft={editor} checkedIn={checkedIn} />}
      <NameField
        draft={editor}
        plan={plan}
        onSeveral={checkedIn ? undefined : startSeveral}
      />
      <AmountFields draft={editor} />
      {isWired && (
        <CableFields cable={cable} hint={t("loadEditor.lengthHint")} />
      )}
      <DraftFindings draft={editor} findings={shownFindings(editor)} />
      <NameOffer draft={editor} />
      <UseFields draft={editor} />
      {rare.forward}
      {isWired && (
        <CableMore
          cable={cable}
          hint={t("loadEditor.moreHint")}
          summary={
            rare.isFolded("feed") && feed !== "bus"
              ? t("loadEditor.fedFrom", {
                  name: feedName(words, editor.plan, feed),
                })
              : ""
          }
        >
          {rare.folded}
        </CableMore>
      )}
      {!isNew && (
        <Stack gap={0}>
          <QuietLink label={t("loadEditor.duplicate")} onPress={duplicate} />
          <QuietLink
            label={t("loadEditor.delete")}
            onPress={() =>
              editor.remove(
                LOAD.find(plan, id)?.name ?? name,
                hasCharger ? t("loadEditor.chargerLeaves") : undefined,
              )
            }
          />
        </Stack>
      )}
    </EditorPage>
  );
}

export function LoadEditorScreen({
  route: { params },
}: ScreenProps<"LoadEditor">): ReactElement {
  const { systemId, checkedIn } = params;
  const [several, setSeveral] = useState<readonly Device[] | null>(null);
  if (checkedIn?.id === systemId)
    return <LoadEditor params={params} plan={emptyPlan(checkedIn)} />;
  return (
    <WithPlan systemId={systemId}>
      {(plan) =>
        several ? (
          <SeveralDevices plan={plan} ticked={several} />
        ) : (
          <LoadEditor params={params} plan={plan} onSeveral={setSeveral} />
        )
      }
    </WithPlan>
  );
}
