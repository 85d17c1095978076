import { Platform } from "react-native";
import { Refusal } from "store/refusal";
import { asyncStorage } from "./asyncStorage";
import { createSecondCopy } from "./secondCopy";
import type { Storage } from "./storage";

/**
 * iOS keeps a value of up to 1,024 characters in its index, and a longer one in a file. When a value
 * becomes short it deletes the file before it writes the index, and a failure there loses the key.
 */
const LEAST_IOS_LENGTH = 1025;

/**
 * A failed read drops the key from the index in memory. It then reads as absent, and the next write
 * can store that index. So nothing more is done until a restart reads the index from the disk.
 */
function createIosStorage(): Storage {
  let hasFailed = false;
  const refuse = (): Promise<never> => {
    hasFailed = true;
    return Promise.reject(new Refusal("needsRestart"));
  };
  return {
    keys: asyncStorage.keys,
    read: (key) =>
      hasFailed ? refuse() : asyncStorage.read(key).catch(refuse),
    write: (key, text) =>
      hasFailed
        ? refuse()
        : asyncStorage.write(key, text.padEnd(LEAST_IOS_LENGTH)),
    remove: (key) => (hasFailed ? refuse() : asyncStorage.remove(key)),
  };
}

/** Android deletes the whole database if it fails to open it once. */
export const createDeviceStorage = (): Storage =>
  Platform.OS === "ios"
    ? createIosStorage()
    : { ...asyncStorage, secondCopy: createSecondCopy() };
