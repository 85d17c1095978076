import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "./storage";

export const asyncStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
