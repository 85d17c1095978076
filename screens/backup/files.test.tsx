import { act, fireEvent, screen } from "@testing-library/react-native";
import picker from "expo-document-picker/build/ExpoDocumentPicker";
import { Directory, File, Paths } from "expo-file-system";
import printer from "expo-print/build/ExponentPrint";
import sheet from "expo-sharing/build/SharingNativeModule";
import { Platform } from "react-native";
import fileSystem from "../../node_modules/expo-file-system/src/ExpoFileSystem";
import { addPlan, database } from "store";
import { backupText } from "store/backup/backupText";
import { dataOf } from "store/plans";
import {
  control,
  open,
  restartApp,
  routeInFront,
  settle,
  startApp,
  stored,
  tap,
} from "testing/phone";
import { disk } from "testing/phoneDisk";
import { planOf } from "testing/plans";

// Only the native modules are replaced. The file system is the in-memory one that its library ships.
jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({
  getDocumentAsync: jest.fn(),
}));
jest.mock("expo-print/build/ExponentPrint", () => ({
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({
  shareAsync: jest.fn(),
}));

const VAN = planOf({ system: { name: "Hütte" }, loads: [{}], batteries: [{}] });
const VAN_FILE = backupText(dataOf(VAN), new Date());
const onAndroid = Platform.OS === "android" ? describe : describe.skip;

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const filesIn = (folder) =>
  folder.exists
    ? folder
        .list()
        .flatMap((entry) =>
          entry instanceof Directory ? filesIn(entry) : [entry],
        )
    : [];

function fileWith(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function fillFileSystem() {
  jest
    .spyOn(fileSystem.FileSystemFile.prototype, "write")
    .mockImplementationOnce(() => {
      throw new Error("write failed: ENOSPC (No space left on device)");
    });
}

function willPick(uri, size = null) {
  const assets = [{ uri, name: "picked.bin", size }];
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

async function saveBackup(way = "Send with another app") {
  await open("Settings");
  await tap("Save a backup");
  if (Platform.OS === "android") await tap(way);
}

beforeEach(() => {
  sheet.shareAsync.mockReset();
  for (const file of filesIn(Paths.cache)) file.delete();
});

test("a backup goes through the share sheet, and restores a wiped phone", async () => {
  await startApp(VAN);
  await saveBackup();
  shows(/kept only if you chose where/);
  const [uri, options] = sheet.shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/Wiring backup - [\d-]{10}\.json$/);
  expect(options).toEqual({ mimeType: "application/json" });

  screen.unmount();
  await startApp();
  shows(/Save it on this device first/);
  willPick(uri);
  await tap("Open a file");
  expect(picker.getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ["*/*"], copyToCacheDirectory: false }),
  );
  shows("Will be added");
  expect(disk.entries.size).toBe(0);
  await tap("Import");
  await restartApp();
  expect([stored("systems"), stored("loads")]).toEqual([
    [VAN.system],
    VAN.loads,
  ]);
});

test("a backup on a full phone says so, shares nothing and leaves no file", async () => {
  await startApp(VAN);
  fillFileSystem();
  await saveBackup();
  shows(/storage is full/);
  expect([...sheet.shareAsync.mock.calls, ...filesIn(Paths.cache)]).toEqual([]);
});

onAndroid("saving in a folder", () => {
  const folder = new Directory(Paths.document, "picked");
  beforeAll(() => {
    // Android answers with an encoded URI, which the library's stand-in does not.
    const { prototype } = fileSystem.FileSystemDirectory;
    const { createFile } = prototype;
    prototype.createFile = function (name, type) {
      return createFile.call(this, encodeURI(name), type);
    };
  });
  beforeEach(async () => {
    await startApp(VAN);
    folder.create();
    fileSystem.pickDirectoryAsync.mockResolvedValue({ uri: folder.uri });
  });

  test("says which folders Android allows before the picker opens", async () => {
    await open("Settings");
    shows(/Save it on this device first/);
    await tap("Save a backup");
    shows(/such as Documents. Android does not allow Downloads/);
  });

  test("makes a new file there", async () => {
    await saveBackup("Save in a folder");
    shows(/saved in the folder/);
    expect(filesIn(folder)).toHaveLength(1);
    expect(await filesIn(folder)[0].text()).toContain('"name":"Hütte"');
  });

  test("can be cancelled", async () => {
    const cancel = Object.assign(
      new Error("The file picker was cancelled by the user"),
      { code: "ERR_PICKER_CANCELLED" },
    );
    fileSystem.pickDirectoryAsync.mockRejectedValue(cancel);
    await saveBackup("Save in a folder");
    shows(/cancelled/);
    expect(filesIn(folder)).toEqual([]);
  });

  test("leaves no partial file when the storage is full", async () => {
    fillFileSystem();
    await saveBackup("Save in a folder");
    shows(/storage is full/);
    expect(filesIn(folder)).toEqual([]);
  });
});

describe("opening a file", () => {
  beforeEach(() => startApp());

  test("that another import has just added says that nothing was imported, with no Undo", async () => {
    willPick(fileWith(VAN_FILE, Paths.document, "van").uri);
    await tap("Open a file");
    await act(() => database.commit(addPlan(VAN)));
    await tap("Import");
    shows(/Nothing was imported/);
    expect(control("Actions for")).toBeOnTheScreen();
    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("can be cancelled without a word", async () => {
    picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await tap("Open a file");
    expect(routeInFront()).toBe("Systems");
    expect(screen.queryByLabelText("Close")).toBeNull();
  });

  test("says so when the picker fails, the file is gone or it is too large", async () => {
    picker.getDocumentAsync.mockRejectedValue(
      new Error("Different document picking in progress"),
    );
    await tap("Open a file");
    shows(/picker did not open/);
    willPick("file:///mock/gone.json");
    await tap("Open a file");
    shows(/could not be read as text/);
    willPick("file:///mock/gone.json", 9e6);
    await tap("Choose a file");
    shows(/larger than 8 MB/);
  });

  test("on a full phone keeps the preview, and a second try imports it, with Undo", async () => {
    willPick(fileWith(VAN_FILE, Paths.document, "van").uri);
    await tap("Open a file");
    disk.isFull = true;
    await tap("Import");
    shows(/Could not save/);
    expect([routeInFront(), stored("systems")]).toEqual(["Import", []]);

    disk.isFull = false;
    await tap("Import");
    expect([routeInFront(), stored("loads")]).toEqual(["Systems", VAN.loads]);
    await tap("Undo");
    expect([stored("systems"), stored("loads")]).toEqual([[], []]);
  });
});

describe("exporting a PDF", () => {
  beforeEach(async () => {
    printer.printToFileAsync.mockImplementation(async ({ html }) => ({
      uri: fileWith(html, Paths.cache, "Print", "3f9a.pdf").uri,
    }));
    await startApp(VAN);
    await open("Preview", { systemId: "s", kind: "diagram" });
  });

  async function exportPdf() {
    fireEvent.press(control("Export PDF"));
    await settle(500);
  }

  test("says only what is true of both a used and a dismissed share sheet", async () => {
    await exportPdf();
    shows(/kept only if you chose where/);
    const shared = new File(sheet.shareAsync.mock.lastCall[0]);
    expect(decodeURI(shared.uri)).toMatch(/Hütte - Wiring diagram\.pdf$/);
    expect(await shared.text()).toContain("Load 1");
  });

  test.each([
    ["the storage is full", fillFileSystem, /storage is full/],
    [
      "the share sheet fails",
      () => sheet.shareAsync.mockRejectedValue(new Error("No activity")),
      /export failed/,
    ],
  ])("leaves no file when %s", async (_when, arrange, message) => {
    arrange();
    await exportPdf();
    shows(message);
    expect(filesIn(Paths.cache)).toEqual([]);
  });
});
