import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { EmptyState } from "components/EmptyState";
import { Page } from "components/page/Page";
import { useWords } from "i18n";
import type { Plan } from "sizing";
import { usePlan } from "store";

/** A system can be deleted in another browser tab while its screen is open. */
export function WithPlan({
  systemId,
  children,
}: {
  systemId: string;
  children: (plan: Plan) => ReactElement;
}): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const plan = usePlan(systemId);
  if (plan) return children(plan);
  return (
    <Page title={t("systems.title")} onBack={navigation.goBack}>
      <EmptyState icon="delete" title={t("common.gone")} small />
    </Page>
  );
}
