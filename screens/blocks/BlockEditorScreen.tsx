import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Field } from "components/form/Field";
import { Icon } from "components/Icon";
import { Card } from "components/layout";
import { Row } from "components/Row";
import { useWords } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { cableFieldsOf, cableRules } from "screens/cable/cableForm";
import { CableMore } from "screens/cable/CableMore";
import { FeedChoice } from "screens/cable/FeedChoice";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { withRow, type RowKind } from "screens/editing/rowKind";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  BLOCK_DEFAULTS,
  hasCircuit,
  withoutBlock,
  type Block,
  type Plan,
} from "sizing";
import type { ScreenProps } from "types";
import { freeName } from "utils/names";

const BLOCK: RowKind<Block> = {
  find: ({ system }, id) => system.blocks.find((block) => block.id === id),
  put: (plan, block) => ({
    ...plan,
    system: { ...plan.system, blocks: withRow(plan.system.blocks, block) },
  }),
  without: withoutBlock,
  valuesOf: (block) => block,
  rowOf: (values) => ({ ...values, name: values.name.trim() }),
  rulesOf: (_values, plan) => cableRules(plan),
  fieldsOf: cableFieldsOf,
};

type Props = ScreenProps<"BlockEditor">;

function BlockEditor({
  plan,
  route,
  navigation,
}: Props & { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id: systemId, blocks } = plan.system;
  const editor = useRowEditor(BLOCK, plan, route.params, () => ({
    ...BLOCK_DEFAULTS,
    id: randomUUID(),
    name: freeName(blocks, (number) =>
      t("blockEditor.defaultName", { number }),
    ),
  }));
  const { form, isNew, offered } = editor;
  const { id, feed } = form.values;
  const stored = BLOCK.find(plan, id);
  const wired = plan.loads.filter(hasCircuit);
  const count = wired.filter((load) => load.feed === id).length;
  const circuit = editor.answer(({ feeders }) => feeders[id] ?? null);
  const cable = { draft: editor, fields: form, circuit, offered };
  const reason = t(count > 0 ? "input.checkFields" : "blockEditor.noLoads");

  function save(): Promise<void> {
    const chooseLoads = (): void =>
      navigation.replace("BlockLoads", { systemId, id });
    return editor.save(isNew && wired.length > 0 ? { leave: chooseLoads } : {});
  }

  return (
    <EditorPage
      {...editor.page}
      {...answerOf(words, cable, reason)}
      title={t(isNew ? "blockEditor.newTitle" : "blockEditor.editTitle")}
      onSave={save}
    >
      <Field label={t("common.name")} {...form.name()} />
      <CableFields
        cable={cable}
        hint={t(`blockEditor.lengthHint.${feed === "battery" ? feed : "bus"}`)}
      />
      <DraftFindings draft={editor} findings={circuit?.findings ?? null} />
      <FeedChoice
        plan={plan}
        feeds={["bus", "battery"]}
        value={feed}
        onChange={(chosen) =>
          form.set({ feed: chosen === "battery" ? chosen : "bus" })
        }
      />
      {!isNew && stored && wired.length > 0 && (
        <Card
          onPress={() => navigation.navigate("BlockLoads", { systemId, id })}
        >
          <Row
            title={t("blockEditor.chooseLoads")}
            detail={t("systems.loads", { count })}
            end={<Icon name="next" tone="muted" />}
          />
        </Card>
      )}
      <CableMore cable={cable} fuse="ownFuse" />
      {!isNew && stored && (
        <QuietLink
          label={t("blockEditor.delete")}
          onPress={() =>
            editor.remove(
              stored.name,
              count > 0
                ? t(
                    `blockEditor.loadsGoTo.${stored.feed === "battery" ? "battery" : "bus"}`,
                    { count },
                  )
                : undefined,
            )
          }
        />
      )}
    </EditorPage>
  );
}

export function BlockEditorScreen(props: Props): ReactElement {
  return (
    <WithPlan systemId={props.route.params.systemId}>
      {(plan) => <BlockEditor {...props} plan={plan} />}
    </WithPlan>
  );
}
