import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";
import { hideToast, showToast } from "components/page/toast";
import { pickFile, type PickedFile } from "files/pickFile";
import { useWords } from "i18n";

export interface Opened {
  file: PickedFile | null;
  /** The user came from the notice about damaged data. */
  isRestoring: boolean;
}

/** A file cannot be a route's parameter, which must be plain data. */
export const useOpened = create<Opened>(() => ({
  file: null,
  isRestoring: false,
}));

/** Lets the user pick a file, and shows it on the import screen. */
export function useOpenFile(isRestoring = false): () => Promise<void> {
  const { t } = useWords();
  const navigation = useNavigation();
  return async () => {
    try {
      const file = await pickFile();
      if (!file) return;
      hideToast();
      useOpened.setState({ file, isRestoring });
      navigation.navigate("Import");
    } catch {
      showToast(t("backup.pickFailed"));
    }
  };
}
