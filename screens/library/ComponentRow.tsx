import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Pill } from "components/buttons";
import { Card, Hint, Wrap } from "components/layout";
import { showToast } from "components/page/messages";
import { Row } from "components/Row";
import { componentName, facts, ratingText, useWords } from "i18n";
import type { Component } from "sizing";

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

  async function buy(): Promise<void> {
    if (isOffline) showToast(t("library.offline"));
    else
      await Linking.openURL(component.affiliateUrl).catch(() =>
        showToast(t("library.linkFailed")),
      );
  }

  return (
    <Card>
      <Row
        title={component.name}
        detail={facts(component.maker, ratingText(words, component))}
      >
        {component.note && <Hint>{t(`library.note.${component.note}`)}</Hint>}
      </Row>
      <Wrap gap={8}>
        {/* Offline it only looks disabled, so that a tap can say why. */}
        <Pill
          compact
          grow
          look={isOffline ? "unavailable" : "outlined"}
          label={t("library.buy")}
          fullLabel={`${t("library.buy")}: ${name}`}
          onPress={buy}
        />
        {!isBuyOnly && (
          <Pill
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
