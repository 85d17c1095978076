import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { facts, useWords } from "i18n";
import type { Block, CircuitResult, System } from "sizing";
import { CircuitCard } from "./CircuitCard";
import { openEditor } from "./openEditor";

interface SharedCableCardProps {
  system: System;
  /** Absent for the main cable. */
  block?: Block;
  circuit: CircuitResult | null;
}

/** The main cable, or a fuse block with its feeder. */
export function SharedCableCard({
  system,
  block,
  circuit,
}: SharedCableCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { lengthOneWayM } = block ?? system.main;
  return (
    <CircuitCard
      icon={block && "block"}
      title={block?.name ?? t("mainCable.title")}
      detail={facts(
        circuit && words.amps(circuit.run.currentA),
        lengthOneWayM !== null &&
          words.length(lengthOneWayM, system.lengthUnit),
        block &&
          t(`loads.blockFed.${block.feed === "battery" ? "battery" : "bus"}`),
      )}
      circuit={circuit}
      findings={circuit?.findings ?? []}
      remark={circuit ? null : t("loads.emptyBlock")}
      onPress={() =>
        openEditor(
          navigation,
          system.id,
          block ? { kind: "block", id: block.id } : { kind: "main" },
        )
      }
    />
  );
}
