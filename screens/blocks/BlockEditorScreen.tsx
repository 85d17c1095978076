import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Field } from "components/form/Field";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { Form } from "components/form/useForm";
import { Icon } from "components/Icon";
import { Card } from "components/layout";
import { Row } from "components/Row";
import { Choice } from "components/Segments";
import { facts, feedName, sentences, useWords, type Words } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { FeedChoice } from "screens/cable/FeedChoice";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  BLOCK_DEFAULTS,
  hasCircuit,
  lengthGainedM,
  nodeAt,
  voltageAt,
  VOLTAGES,
  type Plan,
} from "sizing";
import type { ScreenProps } from "types";
import {
  BLOCK_KINDS,
  blockKindIn,
  feedsInverter,
  type BlockValues,
} from "./blockKind";

/** Where the cables on a block go when it is deleted, and what that does to them. */
function deletionText(words: Words, plan: Plan, id: string): string {
  const { t, volts } = words;
  const node = nodeAt(plan, id);
  if (!node?.children.length) return "";
  const gainedM = lengthGainedM(plan, id, node.feed);
  const outputV = voltageAt(plan, id);
  return sentences(
    t("blockEditor.cablesMove", {
      count: node.children.length,
      feed: feedName(words, plan, node.feed),
    }),
    gainedM > 0
      ? t("blockEditor.eachGrows", {
          length: words.length(gainedM, plan.system.lengthUnit),
        })
      : t("blockEditor.checkLengths"),
    outputV !== node.voltage &&
      t("blockEditor.voltageChanges", {
        feed: volts(node.voltage),
        output: volts(outputV),
      }),
  );
}

function ConverterFields({ form }: { form: Form<BlockValues> }): ReactElement {
  const { t, volts } = useWords();
  return (
    <>
      <Choice
        label={t("chargerEditor.outputV")}
        options={VOLTAGES}
        labelOf={volts}
        value={form.values["converter.outputV"]}
        onChange={(outputV) => form.set({ "converter.outputV": outputV })}
      />
      <FieldPair>
        <NumberField
          label={t("chargerEditor.outputA")}
          {...form.number("converter.outputA")}
        />
        <NumberField
          label={t("loadEditor.idle")}
          {...form.number("converter.idleW")}
        />
      </FieldPair>
    </>
  );
}

type Props = ScreenProps<"BlockEditor">;

function BlockEditor({
  plan,
  route,
  navigation,
}: Props & { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const systemId = plan.system.id;
  const blocks = blockKindIn(words);
  const editor = useRowEditor(blocks, plan, route.params, () =>
    blocks.valuesOf({ ...BLOCK_DEFAULTS, id: randomUUID(), name: "" }),
  );
  const { form, isNew, isDirty, offered } = editor;
  const { id, kind } = form.values;
  const isConverter = kind === "converter";
  const texts = isConverter ? "blockEditor.converter" : "blockEditor";
  const stored = isNew ? undefined : blocks.find(plan, id);
  const hasLoads = plan.loads.some(hasCircuit);
  const children = nodeAt(editor.plan, id)?.children ?? [];
  const count = children.filter((child) => child.kind === "load").length;
  const circuit = editor.circuitOf({ kind: "block", id });
  const cable = { draft: editor, fields: form, circuit, offered };
  const reason = t(
    form.isValid() ? "blockEditor.noLoads" : "input.checkFields",
  );

  const loads = { systemId, id };
  const fitsOutput = isNew && isConverter && !form.isTyped("converter.outputA");
  // Loads move by the block's feed and length, so what is on screen is stored first.
  const saveAndChoose = (): Promise<void> =>
    editor.save({
      leave: () => navigation.replace("BlockLoads", { ...loads, fitsOutput }),
    });

  return (
    <EditorPage
      {...editor.page}
      {...answerOf(words, cable, reason)}
      title={t(`${texts}.${isNew ? "newTitle" : "editTitle"}`)}
      onSave={isNew && hasLoads ? saveAndChoose : editor.page.onSave}
    >
      {!feedsInverter(plan, id) && (
        <Choice
          label={t("loadEditor.kind")}
          options={BLOCK_KINDS}
          labelOf={(option) => t(`blockEditor.kind.${option}`)}
          value={kind}
          onChange={(option) => form.set({ kind: option })}
        />
      )}
      <Field label={t("common.name")} {...form.name()} />
      {isConverter && <ConverterFields form={form} />}
      <CableFields
        cable={cable}
        hint={t("blockEditor.measure", {
          feed: feedName(words, editor.plan, editor.feed.value),
        })}
      />
      <DraftFindings draft={editor} findings={circuit?.findings ?? null} />
      <FeedChoice draft={editor} />
      {stored && hasLoads && (
        <Card
          onPress={() =>
            isDirty ? saveAndChoose() : navigation.navigate("BlockLoads", loads)
          }
        >
          <Row
            title={t("blockEditor.chooseLoads")}
            detail={facts(
              t("systems.loads", { count }),
              isDirty && t("blockEditor.savesFirst"),
            )}
            end={<Icon name="next" tone="muted" />}
          />
        </Card>
      )}
      <CableMore cable={cable} fuse={isConverter ? "makerFuse" : "ownFuse"} />
      {stored && (
        <QuietLink
          label={t(`${texts}.delete`)}
          onPress={() =>
            editor.remove(stored.name, deletionText(words, plan, id))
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
