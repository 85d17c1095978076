import { copyName, freeName, isValidName } from "./names";

const named = (...names) => names.map((name) => ({ name }));

test.each([
  ["  ", false],
  [` ${"a".repeat(60)} `, true],
  ["a".repeat(61), false],
  ["🚐".repeat(60), true],
])("%j is a valid name: %s", (name, valid) => {
  expect(isValidName(name)).toBe(valid);
});

test("a prefilled name skips one that is taken", () => {
  expect(freeName(named("Load 2"), (number) => `Load ${number}`)).toBe(
    "Load 3",
  );
});

test("the copy of a copy counts on", () => {
  expect(copyName("Pump (2)", named("Pump", "Pump (2)"))).toBe("Pump (3)");
});

test("the copy of a 60-character name has 60 characters", () => {
  expect(copyName("🚐".repeat(60), [])).toBe(`${"🚐".repeat(56)} (2)`);
});
