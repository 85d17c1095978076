import { Directory, type File } from "expo-file-system";
import { Platform } from "react-native";
import { outcomeOfError, shareFile, type FileLabel } from "./shareFile";
import { shareSheet } from "./shareSheet";
import type { Outcome } from "./sharing";

export interface TextFile extends FileLabel {
  text: string;
}

export function shareText(file: TextFile): Promise<Outcome> {
  async function write(unfinished: File): Promise<File> {
    unfinished.create();
    unfinished.write(file.text);
    return unfinished;
  }
  return shareFile(file, write, shareSheet);
}

/** Always a new file: Android numbers a name that is taken. */
async function saveInPickedFolder(file: TextFile): Promise<Outcome> {
  let created: File | undefined;
  try {
    const folder = await Directory.pickDirectoryAsync();
    created = folder.createFile(file.name, file.mimeType);
    created.write(file.text);
    return "saved";
  } catch (error) {
    created?.delete();
    const { code } = error as { code?: string };
    return code === "ERR_PICKER_CANCELLED"
      ? "cancelled"
      : outcomeOfError(error);
  }
}

/** Only on Android, whose share sheet may offer no place on the device. */
export const saveTextInFolder =
  Platform.OS === "android" ? saveInPickedFolder : null;
