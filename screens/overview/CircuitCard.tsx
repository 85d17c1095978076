import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { Icon } from "components/Icon";
import { Card, Hint, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { Row } from "components/Row";
import { useWords } from "i18n";
import type { CircuitResult, Finding } from "sizing";

interface CircuitCardProps {
  title: string;
  detail: string;
  /** Absent for a mains appliance. */
  circuit: CircuitResult | undefined;
  findings: readonly Finding[];
  remark?: string;
  onPress: () => void;
}

/** A run's wire, fuse and drop at a glance. */
export function CircuitCard({
  title,
  detail,
  circuit,
  findings,
  remark,
  onPress,
}: CircuitCardProps): ReactElement {
  const { t, wire, amps, percent } = useWords();
  return (
    <Card gap={8} onPress={onPress}>
      <Row
        title={title}
        detail={detail}
        end={<Icon name="next" tone="muted" />}
      />
      {circuit && (
        <Wrap gap={8}>
          <Figure
            size="strong"
            share="30%"
            label={t("circuit.wire")}
            value={wire(circuit.chosenSize)}
          />
          <Figure
            size="strong"
            share="30%"
            label={t("circuit.fuse")}
            value={amps(circuit.fuseA)}
          />
          <Figure
            size="strong"
            share="30%"
            label={t("circuit.drop")}
            value={percent(circuit.dropPct)}
          />
        </Wrap>
      )}
      {remark ? <Hint>{remark}</Hint> : null}
      <FindingLine findings={findings} />
    </Card>
  );
}
