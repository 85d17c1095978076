import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { EmptyState } from "components/EmptyState";
import { Page } from "components/page/Page";
import { useWords } from "i18n";
import type { Plan } from "sizing";
import { usePlan } from "store";

/** A system can be deleted in another browser tab while its screen is open. */
export function WithPlan({
  systemId,
  urgent,
  children,
}: {
  systemId: string;
  /** Shows a stored change in the same frame. An editor waits, so that it is not redrawn as it closes. */
  urgent?: boolean;
  children: (plan: Plan) => ReactElement;
}): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const latest = usePlan(systemId);
  const deferred = useDeferredValue(urgent ? null : latest);
  const plan = deferred?.system.id === systemId ? deferred : latest;
  if (plan) return children(plan);
  return (
    <Page title={t("systems.title")} onBack={navigation.goBack}>
      <EmptyState icon="delete" title={t("common.gone")} small />
    </Page>
  );
}
