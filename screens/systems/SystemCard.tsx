import { memo, useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "components/buttons";
import { Card } from "components/layout";
import { ask } from "components/page/messages";
import { Row } from "components/Row";
import { StatusBadge } from "components/StatusBadge";
import { Touchable } from "components/Touchable";
import { facts, systemText, useWords, type Words } from "i18n";
import { shareSystem } from "screens/backup/saveFile";
import { confirmDelete, save, saveUndoably } from "screens/editing/save";
import type { Plan } from "sizing";
import {
  addPlan,
  copyOfPlan,
  deleteSystem,
  evaluationOf,
  usePlan,
} from "store";
import { copyName } from "utils/names";
import { Swipe, type SwipeAction } from "./Swipe";

function actionsFor(words: Words, plan: Plan): [SwipeAction, SwipeAction] {
  const { t } = words;
  const { id, name } = plan.system;
  async function duplicate(): Promise<void> {
    await save(words, (data) =>
      addPlan(copyOfPlan(plan, copyName(name, data.systems)))(data),
    );
  }
  async function remove(): Promise<void> {
    if (await confirmDelete(words, name, t("systems.deleteText")))
      await saveUndoably(words, deleteSystem(id), t("undo.deleted", { name }));
  }
  return [
    {
      label: t("common.duplicate"),
      icon: "copy",
      tone: "accent",
      run: duplicate,
    },
    { label: t("common.delete"), icon: "delete", tone: "error", run: remove },
  ];
}

/** The list is drawn first, and each system is evaluated for its badge a moment later. */
function PlanStatus({ plan }: { plan: Plan }): ReactElement {
  const evaluated = useDeferredValue<Plan | null>(plan, null);
  return (
    <View style={styles.status}>
      {evaluated && <StatusBadge status={evaluationOf(evaluated).status} />}
    </View>
  );
}

/** Memoised, so that a change to one system does not redraw the others behind its screen. */
export const SystemCard = memo(function SystemCard({
  systemId,
  onOpen,
}: {
  onOpen: (systemId: string) => void;
  systemId: string;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;

  const plan = usePlan(systemId);
  if (!plan) return null;

  const { system, loads } = plan;
  const actions = actionsFor(words, plan);
  const share = (): Promise<void> => shareSystem(words, plan);
  async function openMenu(): Promise<void> {
    const [duplicate, remove] = actions;
    const chosen = await ask({
      title: system.name,
      answers: [
        { label: duplicate.label, value: duplicate.run, look: "filled" },
        { label: t("backup.shareSystem"), value: share, look: "filled" },
        { label: remove.label, value: remove.run, look: "danger" },
      ],
    });
    await chosen?.();
  }

  const card = (isOpen: boolean): ReactElement => (
    <Card gap={0} style={styles.card}>
      <Touchable onPress={() => isOpen || onOpen(systemId)} style={styles.open}>
        <Row
          icon={system.vesselType}
          title={system.name}
          detail={facts(
            systemText(words, system),
            t("systems.loads", { count: loads.length }),
          )}
        >
          <PlanStatus plan={plan} />
        </Row>
      </Touchable>
      <IconButton
        icon="menu"
        label={t("systems.actions", { name: system.name })}
        onPress={() => isOpen || openMenu()}
      />
    </Card>
  );
  return <Swipe actions={actions}>{card}</Swipe>;
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0, paddingRight: 4 },
  status: { minHeight: 24, marginTop: 2 },
  open: { flex: 1, paddingVertical: 14, paddingLeft: 14 },
});
