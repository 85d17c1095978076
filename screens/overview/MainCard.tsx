import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { facts, fuseSpecText, useWords } from "i18n";
import type { CircuitResult, System } from "sizing";
import { CircuitCard } from "./CircuitCard";

export function MainCard({
  system,
  main,
}: {
  system: System;
  main: CircuitResult;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { currentA, lengthOneWayM } = main.run;
  return (
    <CircuitCard
      title={t("mainCable.title")}
      detail={facts(
        words.amps(currentA),
        lengthOneWayM !== null &&
          words.length(lengthOneWayM, system.lengthUnit),
        main.fuse && fuseSpecText(words, main.fuse),
      )}
      circuit={main}
      findings={main.findings}
      remark={lengthOneWayM === null ? t("mainCable.askLength") : undefined}
      onPress={() => navigation.navigate("MainCable", { systemId: system.id })}
    />
  );
}
