import type { ReactElement } from "react";
import { Keyboard, Linking } from "react-native";
import { ActionButton } from "components/buttons";
import { Card, Hint, Wrap } from "components/layout";
import { offerInToast, showToast } from "components/page/toast";
import { Row } from "components/Row";
import {
  componentName,
  facts,
  partNumberText,
  ratingText,
  useWords,
} from "i18n";
import type { Component } from "sizing";

const FRONT_PAGE = /^https:\/\/[^/]+\/?$/;

interface ComponentRowProps {
  component: Component;
  isOffline: boolean;
  useLabel: string;
  onUse: (component: Component) => unknown;
}

export function ComponentRow({
  component,
  isOffline,
  useLabel,
  onUse,
}: ComponentRowProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const name = componentName(component);
  const isBuyOnly =
    component.category === "busbar" || component.category === "switch";

  const openLink = (): Promise<unknown> =>
    Linking.openURL(component.affiliateUrl).catch(() =>
      showToast(t("library.linkFailed")),
    );

  // The app has no network permission, and newer Android may then report none although the browser has one.
  function buy(): unknown {
    if (!isOffline) return openLink();
    Keyboard.dismiss();
    return offerInToast(t("library.offline"), {
      label: t("library.openAnyway"),
      run: openLink,
    });
  }

  return (
    <Card>
      <Row
        title={component.name}
        detail={facts(
          component.maker,
          partNumberText(words, component),
          ratingText(words, component),
        )}
      >
        {component.note && <Hint>{t(`library.note.${component.note}`)}</Hint>}
        {FRONT_PAGE.test(component.affiliateUrl) && (
          <Hint>{t("library.frontPage")}</Hint>
        )}
      </Row>
      <Wrap gap={8}>
        {/* Offline it only looks disabled, so that a tap can say why. */}
        <ActionButton
          compact
          grow
          look={isOffline ? "unavailable" : "outlined"}
          label={t("library.buy")}
          fullLabel={`${t("library.buy")}: ${name}`}
          onPress={buy}
        />
        {!isBuyOnly && (
          <ActionButton
            compact
            grow
            look="outlined"
            label={useLabel}
            fullLabel={`${useLabel}: ${name}`}
            onPress={() => onUse(component)}
          />
        )}
      </Wrap>
    </Card>
  );
}
