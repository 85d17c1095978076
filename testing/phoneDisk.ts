import { Platform } from "react-native";

/** AsyncStorage's native module. */
export const disk = {
  entries: new Map<string, string>(),
  isFull: false,
  /** The keys whose next read fails. */
  failing: new Set<string>(),
  /** iOS drops such a key from its index in memory (`_getValueForKey` in RNCAsyncStorage.mm). */
  dropped: new Set<string>(),

  wipe() {
    disk.entries.clear();
    disk.isFull = false;
    disk.dropped.clear();
  },
  multiGet(keys, done) {
    const failed = keys.filter((key) => disk.failing.delete(key));
    if (Platform.OS === "ios") for (const key of failed) disk.dropped.add(key);
    done(
      failed.length > 0 ? [{ message: "Failed to read storage file." }] : null,
      keys.map((key) => [
        key,
        disk.dropped.has(key) ? null : (disk.entries.get(key) ?? null),
      ]),
    );
  },
  getAllKeys(done) {
    done(null, [...disk.entries.keys()]);
  },
  multiSet(pairs, done) {
    if (disk.isFull) return done([{ message: "database or disk is full" }]);
    // A new key makes iOS store its index, without the keys that it has dropped.
    if (pairs.some(([key]) => !disk.entries.has(key)))
      for (const key of disk.dropped) disk.entries.delete(key);
    for (const [key, text] of pairs) disk.entries.set(key, text);
    done(null);
  },
  multiRemove(keys, done) {
    for (const key of keys) disk.entries.delete(key);
    done(null);
  },
};
