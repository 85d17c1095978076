/** AsyncStorage's native module. */
export const disk = {
  entries: new Map<string, string>(),
  isFull: false,

  wipe() {
    disk.entries.clear();
    disk.isFull = false;
  },
  multiGet(keys, done) {
    done(
      null,
      keys.map((key) => [key, disk.entries.get(key) ?? null]),
    );
  },
  getAllKeys(done) {
    done(null, [...disk.entries.keys()]);
  },
  multiSet(pairs, done) {
    if (disk.isFull) return done([{ message: "database or disk is full" }]);
    for (const [key, text] of pairs) disk.entries.set(key, text);
    done(null);
  },
  multiRemove(keys, done) {
    for (const key of keys) disk.entries.delete(key);
    done(null);
  },
};
