import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { otherTabs } from "./otherTabs";
import type { Storage } from "./storage";

/**
 * iOS keeps a value of up to 1,024 characters in its index, and a longer one in a file. When a value
 * becomes short it deletes the file before it writes the index, and a failure there loses the key.
 */
const LEAST_LENGTH = Platform.OS === "ios" ? 1025 : 0;

export const deviceStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text.padEnd(LEAST_LENGTH)),
  remove: (key) => AsyncStorage.removeItem(key),
  shared: otherTabs,
};
