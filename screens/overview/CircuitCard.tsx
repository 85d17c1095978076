import type { ReactElement } from "react";
import { Icon, type IconName } from "components/Icon";
import { Card, Hint } from "components/layout";
import { FindingLine } from "components/Notice";
import { Row } from "components/Row";
import type { CircuitResult, Finding } from "sizing";
import { CircuitFigures } from "./CircuitFigures";

interface CircuitCardProps {
  icon?: IconName;
  title: string;
  detail: string;
  /** Null for what has no cable to size. */
  circuit: CircuitResult | null;
  findings: readonly Finding[];
  remark?: string | null;
  onPress: () => void;
}

export function CircuitCard({
  icon,
  title,
  detail,
  circuit,
  findings,
  remark,
  onPress,
}: CircuitCardProps): ReactElement {
  return (
    <Card gap={8} onPress={onPress}>
      <Row
        icon={icon}
        title={title}
        detail={detail}
        end={<Icon name="next" tone="muted" />}
      />
      {circuit && <CircuitFigures circuit={circuit} />}
      {remark ? <Hint>{remark}</Hint> : null}
      <FindingLine findings={findings} />
    </Card>
  );
}
