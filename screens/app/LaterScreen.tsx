import { createElement, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ActionButton } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { Page } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import type { ScreenProps } from "types";
import { onDemand, useOnDemand } from "utils/onDemand";
import { usePalette } from "utils/theme";
import type { LaterRoute } from "./laterScreens";

export const laterScreens = onDemand(() => import("./laterScreens"));

/** Any screen but the first. Until its code is there it waits, or offers to try again. */
export function LaterScreen<Name extends LaterRoute>(
  props: ScreenProps<Name>,
): ReactElement {
  const { t } = useWords();
  const { accent } = usePalette();
  const { value, hasFailed } = useOnDemand(laterScreens);
  if (value)
    return createElement(value.SCREENS[props.route.name as Name](), props);

  return (
    <Page
      title={t(hasFailed ? "start.missingTitle" : "start.loading")}
      onBack={props.navigation.goBack}
      footer={
        hasFailed && (
          <ActionButton
            label={t("common.tryAgain")}
            onPress={laterScreens.load}
          />
        )
      }
    >
      <Scroll>
        {hasFailed ? (
          <EmptyState
            icon="note"
            title={t("start.screenTitle")}
            text={t("start.screenText")}
          />
        ) : (
          <ActivityIndicator color={accent} aria-label={t("start.loading")} />
        )}
      </Scroll>
    </Page>
  );
}
