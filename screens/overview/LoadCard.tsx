import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { facts, raisedHoursText, useWords } from "i18n";
import type { CircuitResult, Finding, LengthUnit, Load, LoadUse } from "sizing";
import { CircuitCard } from "./CircuitCard";

interface LoadCardProps {
  load: Load;
  /** Null for a mains appliance. */
  circuit: CircuitResult | null;
  use: LoadUse | undefined;
  findings: readonly Finding[];
  lengthUnit: LengthUnit;
}

export function LoadCard({
  load,
  circuit,
  use,
  findings,
  lengthUnit,
}: LoadCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { id, systemId } = load;
  const current = circuit && words.amps(circuit.run.currentA);
  return (
    <CircuitCard
      title={load.name}
      detail={facts(
        circuit?.run.basis.kind === "startUp"
          ? t("loads.startUp", { current })
          : (current ?? words.amount(load.powerW, "W")),
        circuit && words.length(load.lengthOneWayM, lengthUnit),
        t("units.perDay", {
          amount: words.amount(use?.dailyWh ?? null, "Wh", 0),
        }),
        circuit?.run.isCritical && t("loadEditor.circuitOption.critical"),
      )}
      circuit={circuit}
      findings={findings}
      remark={use && raisedHoursText(words, use)}
      onPress={() => navigation.navigate("LoadEditor", { systemId, id })}
    />
  );
}
