import { screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import fileSystem from "../../node_modules/expo-file-system/src/ExpoFileSystem";
import { useStore } from "store";
import { COLLECTIONS } from "store/data";
import { createDeviceStorage } from "store/persistence/deviceStorage";
import { deleteRow } from "testing/changes";
import { entriesOf, openDatabase, reasonOf } from "testing/databases";
import formatOne from "testing/fixtures/store-v1.json";
import formatTwo from "testing/fixtures/store-v2.json";
import formatThree from "testing/fixtures/store-v3.json";
import { control, restartApp, startApp, stored, tap } from "testing/phone";
import { disk } from "testing/phoneDisk";
import { planOf } from "testing/plans";

const VAN = planOf({ loads: [{}, {}], chargers: [{}] });
const BOAT = planOf({ system: { id: "boat", name: "Boat" }, loads: [{}] });
const on = (platform) => (Platform.OS === platform ? describe : describe.skip);
const namesIn = (name) => stored(name).map((record) => record.name);

test.each([
  ["1.0.0", formatOne, "Sea Otter", "Windlass"],
  ["1.1.0", formatTwo, "Sprinter", "Gas alarm"],
  ["1.2.0", formatThree, "Cabaña", "Fridge"],
])(
  "the app starts on the data of %s, shows it, and keeps every value",
  async (_release, fixture, system, load) => {
    await startApp();
    for (const [key, text] of entriesOf(fixture)) disk.entries.set(key, text);
    await restartApp();
    await restartApp();
    expect(useStore.getState().damaged).toEqual([]);
    for (const name of COLLECTIONS)
      expect(stored(name)).toMatchObject(
        fixture[`wiring.${name}`].records.map(
          ({ ownFeed: _ownFeed, ...kept }) => ({
            ...kept,
            // The limit that the editor of 1.1.0 filled in.
            ...(kept.kind === "motor" && { dropLimitPct: null }),
          }),
        ),
      );
    await tap(system);
    expect(
      screen.getByRole("button", { name: new RegExp(load) }),
    ).toBeOnTheScreen();
  },
);

on("android")("Android's second copy", () => {
  const OFFER = /has a second copy/;
  const folder = new Directory(Paths.document, "second-copy");
  const copies = () =>
    folder
      .list()
      .map((file) => file.textSync())
      .join();
  /** What `ensureDatabase` of ReactDatabaseSupplier.java does after one failure to open. */
  async function loseDatabase() {
    disk.wipe();
    await restartApp();
  }
  async function deleteSystem(name) {
    for (const button of [`Actions for ${name}`, "Delete", "Delete"])
      await tap(button);
  }

  test("brings back the latest change after the database is lost, and is then offered no more", async () => {
    await startApp(VAN);
    await tap("Actions for Van");
    await tap("Duplicate");
    const before = COLLECTIONS.map(stored);
    await loseDatabase();
    await tap("Restore the copy");
    expect(COLLECTIONS.map(stored)).toEqual(before);
    await restartApp();
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test("outlasts new work and restarts until it is restored beside that work", async () => {
    await startApp(VAN);
    await loseDatabase();
    await tap("Open an example");
    await restartApp();
    await tap("Restore the copy");
    expect(namesIn("systems")).toEqual(["Van", expect.stringMatching(/van/i)]);
  });

  test("restores a key that was damaged", async () => {
    await startApp(VAN);
    disk.entries.delete("wiring.loads");
    await restartApp();
    await tap("Restore the copy");
    expect(stored("loads")).toEqual(VAN.loads);
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });

  test("restores a lost key also after the user has gone on without it", async () => {
    await startApp(VAN);
    disk.entries.delete("wiring.loads");
    await restartApp();
    await tap("Go on without it");
    await tap("Go on without it");
    expect(screen.queryByText(/could not be read/)).toBeNull();
    await tap("Restore the copy");
    expect(stored("loads")).toEqual(VAN.loads);
  });

  test("leaves no file once it is discarded", async () => {
    await startApp(VAN);
    await loseDatabase();
    await tap("Discard the copy");
    await tap("Discard");
    expect([screen.queryByText(OFFER), copies()]).toEqual([null, ""]);
  });

  test("loses a deleted system at once, and is not offered after the last one", async () => {
    await startApp(VAN, BOAT);
    await deleteSystem("Boat");
    expect(copies()).toContain('"Van"');
    expect(copies()).not.toContain("boat");
    await deleteSystem("Van");
    await loseDatabase();
    expect([screen.queryByText(OFFER), copies()]).toEqual([null, ""]);
  });

  test("loses a deleted system also where it cannot be written", async () => {
    await startApp(VAN, BOAT);
    const write = jest
      .spyOn(fileSystem.FileSystemFile.prototype, "write")
      .mockImplementation(() => {
        throw new Error("write failed: ENOSPC (No space left on device)");
      });
    await deleteSystem("Boat");
    write.mockRestore();
    expect([namesIn("systems"), copies()]).toEqual([["Van"], ""]);
  });
});

on("android")("a failed read on Android", () => {
  test("opens the data on a second try", async () => {
    await startApp(VAN);
    disk.failing.add("wiring.loads");
    await restartApp();
    await tap("Try again");
    expect(control("Van")).toHaveTextContent(/2 loads/);
  });
});

// These come last: the app's own storage stays locked from here on, as on a phone.
on("ios")("a failed read on iOS", () => {
  test("of a set-aside text stops every write, which could store the index without it", async () => {
    await startApp(VAN);
    disk.entries.set("wiring.setAside.loads.1", "{broken");
    const { losses, commit } = await openDatabase(createDeviceStorage());
    disk.failing.add("wiring.setAside.loads.1");
    const before = new Map(disk.entries);
    expect(await reasonOf(losses())).toBe("needsRestart");
    expect(await reasonOf(commit(deleteRow("loads", "s-l0")))).toBe(
      "needsRestart",
    );
    expect(disk.entries).toEqual(before);
  });

  test("asks for a restart, never takes the key as empty, and the restart opens everything", async () => {
    await startApp(VAN);
    const before = new Map(disk.entries);
    disk.failing.add("wiring.loads");
    await restartApp();
    // The same process again, as "Try again" was.
    await restartApp();
    expect(screen.getByText("Restart the app")).toBeOnTheScreen();
    expect(screen.queryByText("Try again")).toBeNull();
    expect(disk.entries).toEqual(before);

    disk.dropped.clear();
    const restarted = await openDatabase(createDeviceStorage());
    expect(restarted.state().data.loads).toEqual(VAN.loads);
  });
});
