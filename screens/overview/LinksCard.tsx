import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { Card, Wrap } from "components/layout";
import { Row } from "components/Row";
import { cablesText, fuseFamilyText, useWords } from "i18n";
import type { Links, StringFuse, Voltage } from "sizing";

export function LinksCard({
  links,
  stringFuse,
  voltage,
}: {
  links: Links;
  stringFuse: StringFuse | null;
  voltage: Voltage;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Card gap={8}>
      <Row
        title={t("summary.between")}
        detail={t("summary.linksHint", { current: words.amps(links.currentA) })}
      />
      <Wrap gap={8}>
        <Figure
          size="strong"
          share="29%"
          label={t("summary.links")}
          value={cablesText(words, links)}
        />
        {stringFuse && (
          <Figure
            size="strong"
            share="63%"
            label={t("summary.stringFuse")}
            value={words.amps(stringFuse.fuseA)}
            caption={fuseFamilyText(words, stringFuse.fuse, voltage)}
          />
        )}
      </Wrap>
    </Card>
  );
}
