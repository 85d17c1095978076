import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { evaluate } from "sizing";
import { createLocalSharing } from "testing/localSharing";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { exportFile } from "./exportFile";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const plan = planOf({ loads: [{}] });
const request = {
  kind: "diagram",
  plan,
  evaluation: evaluate(plan),
  words: wordsIn("en"),
  date: new Date(),
  region: null,
};
const capture = jest.fn();

const filesIn = (folder) =>
  folder.exists
    ? folder
        .list()
        .flatMap((entry) =>
          entry instanceof Directory ? filesIn(entry) : [entry],
        )
    : [];
const cachedNames = () =>
  filesIn(Paths.cache).map((file) => decodeURIComponent(file.name));

function printed(text) {
  const file = new File(Paths.cache, "Print", "3f9a.pdf");
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1e9);
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: printed(html).uri,
  }));
  capture.mockResolvedValue(btoa("picture"));
});

test.each([
  ["pdf", "2. Load 1"],
  ["png", "picture"],
])(
  "a %s is shared whole under its final name, and is the only file left",
  async (format, content) => {
    const sharing = createLocalSharing("success");
    expect(await exportFile(request, format, { sharing, capture })).toBe(
      "offered",
    );
    expect(cachedNames()).toEqual([`Van - Wiring diagram.${format}`]);
    expect(await new File(sharing.shared[0]).text()).toContain(content);
  },
);

test.each([
  ["cancel", "cancelled"],
  ["full", "full"],
])("a share that ends in %s leaves no file", async (result, outcome) => {
  for (const format of ["pdf", "png"]) {
    expect(
      await exportFile(request, format, {
        sharing: createLocalSharing(result),
        capture,
      }),
    ).toBe(outcome);
    expect(cachedNames()).toEqual([]);
  }
});

test.each([
  ["write failed: ENOSPC (No space left on device)", 1e9, "full"],
  ["Error occurred while saving the PDF", 1e5, "full"],
  ["Error occurred while saving the PDF", 1e9, "failed"],
])(
  "a print that fails with %j and %d bytes free is %s, and its partial file is removed",
  async (message, free, outcome) => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(free);
    printToFileAsync.mockImplementation(async () => {
      printed("half");
      throw new Error(message);
    });
    const sharing = createLocalSharing("success");
    expect(await exportFile(request, "pdf", { sharing, capture })).toBe(
      outcome,
    );
    expect([...sharing.shared, ...cachedNames()]).toEqual([]);
  },
);
