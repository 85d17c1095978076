import { StackActions, useNavigation } from "@react-navigation/native";
import { ask } from "components/page/messages";
import { facts, useWords } from "i18n";
import { save } from "screens/editing/save";
import type { LoadValues } from "screens/loadEditor/loadKind";
import type { Plan } from "sizing";
import { addPlan, useStore } from "store";

/** Opens a quick check as a new load, in a system of the user's choice or in the one that it was worked out in. */
export function useAddToSystem(
  scratch: Plan,
): (values: Partial<LoadValues>, powerW: number | null) => Promise<void> {
  const words = useWords();
  const { t, volts } = words;
  const navigation = useNavigation();
  const systems = useStore((state) => state.data.systems);
  const fresh = { ...scratch.system, name: t("systemEditor.newTitle") };

  return async (typed, powerW) => {
    const systemId =
      systems.length === 0
        ? fresh.id
        : await ask({
            title: t("quickCheck.chooseSystem"),
            answers: [...systems, fresh].map(({ id, name, voltage }) => ({
              label: facts(name, volts(voltage)),
              value: id,
            })),
          });
    if (systemId === null) return;
    if (systemId === fresh.id && !(await save(words, addPlan(scratch)))) return;
    // As everywhere, another voltage keeps the power and changes the current.
    const { voltage } = systems.find(({ id }) => id === systemId) ?? fresh;
    const values =
      voltage === fresh.voltage
        ? typed
        : { ...typed, amount: powerW, amountUnit: "W" as const };
    // Not a reset, after which a browser's Back would leave the app one screen early.
    navigation.dispatch(StackActions.replace("Overview", { systemId }));
    navigation.navigate("LoadEditor", { systemId, values });
  };
}
