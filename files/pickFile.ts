import { getDocumentAsync } from "expo-document-picker";
import { textOf } from "./pickedText";

export interface PickedFile {
  name: string;
  /** In bytes, where the device tells it. */
  size: number | null;
  text(): Promise<string>;
}

/** Null if the user cancels. Any type is offered, since older Android calls JSON an octet stream. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: false,
    base64: false,
  });
  const asset = assets?.[0];
  return asset
    ? { name: asset.name, size: asset.size ?? null, text: () => textOf(asset) }
    : null;
}
