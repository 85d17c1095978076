import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Field } from "components/form/Field";
import { Stack } from "components/layout";
import { useWords } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { FeedChoice } from "screens/cable/FeedChoice";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  feedOfCharger,
  feedOfLoad,
  feedsFor,
  findingsAbout,
  hasCircuit,
  LOAD_KINDS,
  type Plan,
} from "sizing";
import type { Routes, ScreenProps } from "types";
import { freeName } from "utils/names";
import { AmountFields } from "./AmountFields";
import { applianceAnswerOf } from "./applianceAnswer";
import {
  CircuitTypeChoice,
  KindChoice,
  reasonText,
  StartUpFields,
} from "./loadFields";
import { LOAD, newLoad } from "./loadKind";
import { NameField } from "./NameField";
import { StartUpOffer } from "./StartUpOffer";
import { useDuplicate } from "./useDuplicate";
import { UseFields } from "./UseFields";

function LoadEditor({
  plan,
  params,
}: {
  plan: Plan;
  params: Routes["LoadEditor"];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { blocks } = plan.system;
  const editor = useRowEditor(LOAD, plan, params, () =>
    newLoad(
      plan,
      freeName(plan.loads, (number) => t("loadEditor.defaultName", { number })),
    ),
  );
  const { form, isNew, offered } = editor;
  const { id, kind, name } = form.values;
  const isWired = hasCircuit(form.values);
  const circuit = editor.answer(({ circuits }) => circuits[id] ?? null);
  const cable = { draft: editor, fields: form, circuit, offered };
  const findings = editor.answer((evaluation) =>
    findingsAbout(evaluation.findings, { kind: "load", id }),
  );

  const hasCharger = plan.chargers.some(
    (each) => feedOfCharger(plan, each) === id,
  );
  const duplicate = useDuplicate(editor, plan);

  // With no block, a small load has little reason to leave the bus.
  const isFeedRare = kind === "dc" && blocks.length === 0;
  const feed = feedOfLoad(plan, form.values);
  const feedChoice = (
    <FeedChoice
      plan={plan}
      feeds={feedsFor(plan, form.values, feedOfLoad)}
      value={feed}
      onChange={(chosen) => form.set({ feed: chosen })}
    />
  );

  return (
    <EditorPage
      {...editor.page}
      {...(isWired
        ? answerOf(words, cable, reasonText(words, form.values))
        : applianceAnswerOf(words, editor))}
      title={t(isNew ? "loadEditor.newTitle" : "loadEditor.editTitle")}
    >
      {isNew ? (
        <NameField draft={editor} plan={plan} />
      ) : (
        <Field label={t("common.name")} {...form.name()} />
      )}
      <AmountFields draft={editor} />
      {isWired && (
        <CableFields cable={cable} hint={t("loadEditor.lengthHint")} />
      )}
      <DraftFindings draft={editor} findings={findings} />
      <StartUpOffer draft={editor} />
      <KindChoice form={form} kinds={LOAD_KINDS} />
      {isWired && !isFeedRare && feedChoice}
      <UseFields draft={editor} />
      {isWired && (
        <>
          <StartUpFields form={form} />
          <CircuitTypeChoice form={form} />
          <CableMore
            cable={cable}
            summary={isFeedRare && feed !== "bus" ? t("cable.onBattery") : ""}
          >
            {isFeedRare && feedChoice}
          </CableMore>
        </>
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
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <LoadEditor params={params} plan={plan} />}
    </WithPlan>
  );
}
