import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { Hint, Wrap } from "components/layout";
import {
  fuseLabel,
  fuseNameText,
  fuseRatingText,
  useWords,
  wireText,
} from "i18n";
import type { CircuitResult } from "sizing";

/** A longer name would make a tower of its column. */
const LONGEST_CAPTION = 20;

/** A run's wire, fuse and drop at a glance. With no size there is nothing to show but its finding. */
export function CircuitFigures({
  circuit,
}: {
  circuit: CircuitResult;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  if (!circuit.chosenSize) return null;
  const fuseName = fuseNameText(words, circuit);
  const isShort = fuseName.length <= LONGEST_CAPTION;
  const hasDrop = circuit.dropPct !== null;
  return (
    <>
      <Wrap gap={8}>
        <Figure
          size="strong"
          share={hasDrop ? "29%" : "55%"}
          label={t("circuit.wire")}
          value={wireText(words, circuit)}
        />
        <Figure
          size="strong"
          share="34%"
          label={fuseLabel(words, circuit)}
          value={fuseRatingText(words, circuit)}
          caption={isShort && fuseName}
        />
        {hasDrop && (
          <Figure
            size="strong"
            share="20%"
            label={t("circuit.drop")}
            value={words.percent(circuit.dropPct)}
          />
        )}
      </Wrap>
      {!isShort && <Hint>{fuseName}</Hint>}
      {!hasDrop && <Hint>{t("loads.askLength")}</Hint>}
    </>
  );
}
