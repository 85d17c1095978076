import type { DocumentPickerAsset } from "expo-document-picker";

export const textOf = async ({ file }: DocumentPickerAsset): Promise<string> =>
  file?.text() ?? "";
