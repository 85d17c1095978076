import type { NavigationProp } from "@react-navigation/native";
import type { CableSubject } from "sizing";
import type { Routes } from "types";

const EDITOR_OF = {
  load: "LoadEditor",
  block: "BlockEditor",
  battery: "BatteryEditor",
  charger: "ChargerEditor",
} as const;

export function openEditor(
  navigation: Pick<NavigationProp<Routes>, "navigate">,
  systemId: string,
  subject: CableSubject | { kind: "battery"; id: string },
  componentId?: string,
): void {
  const params = { systemId, id: subject.id, componentId };
  if (subject.kind === "main") navigation.navigate("MainCable", params);
  else if (subject.kind === "supply" || subject.kind === "array")
    navigation.navigate("ChargerEditor", { ...params, cable: subject.kind });
  else navigation.navigate(EDITOR_OF[subject.kind], params);
}
