import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { Wrap } from "components/layout";
import { useWords } from "i18n";
import type { CircuitResult } from "sizing";

interface LeadFiguresProps {
  dailyAh: number | null;
  lead: CircuitResult | undefined;
  /** For the editor's answer. */
  large?: boolean;
}

/** What a charger gives, and the fuse and wire of its lead. */
export function LeadFigures({
  dailyAh,
  lead,
  large,
}: LeadFiguresProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const size = large ? "figure" : "strong";
  return (
    <Wrap gap={8}>
      <Figure
        size={size}
        share="30%"
        label={t("chargers.perDay")}
        value={words.ampHours(dailyAh)}
        tone={large ? "accent" : "ink"}
      />
      <Figure
        size={size}
        share="30%"
        label={t("circuit.fuse")}
        value={words.amps(lead?.fuseA ?? null)}
      />
      <Figure
        size={size}
        share="30%"
        label={t("chargers.leastWire")}
        value={words.wire(lead?.chosenSize ?? null)}
      />
    </Wrap>
  );
}
