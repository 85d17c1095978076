import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Pill } from "components/buttons";
import { Card, Hint, Wrap } from "components/layout";
import { showToast } from "components/page/messages";
import { Row } from "components/Row";
import { productName, facts, ratingText, useWords } from "i18n";
import type { Component } from "sizing";

interface ProductRowProps {
  part: Component;
  isOffline: boolean;
  useLabel: string;
  onUse: (part: Component) => unknown;
}

export function ProductRow({
  part,
  isOffline,
  useLabel,
  onUse,
}: ProductRowProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const name = productName(part);
  const isBuyOnly = part.category === "busbar" || part.category === "switch";

  async function buy(): Promise<void> {
    if (isOffline) showToast(t("library.offline"));
    else
      await Linking.openURL(part.affiliateUrl).catch(() =>
        showToast(t("library.linkFailed")),
      );
  }

  return (
    <Card>
      <Row
        title={part.name}
        detail={facts(part.maker, ratingText(words, part))}
      >
        {part.note && <Hint>{t(`library.note.${part.note}`)}</Hint>}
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
            onPress={() => onUse(part)}
          />
        )}
      </Wrap>
    </Card>
  );
}
