import { StackActions, useNavigation } from "@react-navigation/native";
import { ask } from "components/page/messages";
import { facts, useWords } from "i18n";
import type { LoadValues } from "screens/loadEditor/loadValues";
import type { System } from "sizing";
import { useStore } from "store";

/** Opens a quick check as a new load, in a system of the user's choice or in the one that it was worked out in. */
export function useAddToSystem(
  checkedIn: System,
): (typed: Partial<LoadValues>) => Promise<void> {
  const { t, volts } = useWords();
  const navigation = useNavigation();
  const systems = useStore((state) => state.data.systems);
  const fresh = { ...checkedIn, name: t("systemEditor.newTitle") };

  return async (typed) => {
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
    const values = { ...typed, madeForV: checkedIn.voltage };
    const params = { systemId, values, checkedIn };
    if (systemId === fresh.id)
      return navigation.dispatch(StackActions.replace("LoadEditor", params));
    // Not a reset, after which a browser's Back would leave the app one screen early.
    navigation.dispatch(StackActions.replace("Overview", { systemId }));
    navigation.navigate("LoadEditor", params);
  };
}
