import type { NavigationProp } from "@react-navigation/native";
import type { CableSubject } from "sizing";
import type { Routes } from "types";

const EDITOR_OF = {
  load: "LoadEditor",
  block: "BlockEditor",
  battery: "BatteryEditor",
  charger: "ChargerEditor",
  supply: "ChargerEditor",
  array: "ChargerEditor",
} as const;

export function openEditor(
  navigation: Pick<NavigationProp<Routes>, "navigate">,
  systemId: string,
  subject: CableSubject | { kind: "battery"; id: string },
): void {
  if (subject.kind === "main") navigation.navigate("MainCable", { systemId });
  else
    navigation.navigate(EDITOR_OF[subject.kind], { systemId, id: subject.id });
}
