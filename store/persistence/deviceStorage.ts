import AsyncStorage from "@react-native-async-storage/async-storage";
import { otherTabs } from "./otherTabs";
import type { Storage } from "./storage";

export const deviceStorage: Storage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  shared: otherTabs,
};
