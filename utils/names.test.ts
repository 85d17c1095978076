import { copyName, freeName, isBlank, isValidName } from "./names";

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

test.each([
  [
    "Bavaria 34 (2008)",
    ["Bavaria 34", "Bavaria 34 (2007)"],
    "Bavaria 34 (2008) (2)",
  ],
  ["Bavaria 34 (2008) (2)", ["Bavaria 34 (2008)"], "Bavaria 34 (2008) (3)"],
  ["Socket (12)", ["Socket"], "Socket (12) (2)"],
  ["Pump (3)", ["Pump", "Pump (2)"], "Pump (4)"],
])("the copy of %j beside %j is %j", (name, others, copy) => {
  expect(copyName(name, named(name, ...others))).toBe(copy);
});

test.each([
  "\u200b",
  "\u200e \u200f",
  "\u3164",
  "\u2800",
  "\u00ad\ufe0f",
  "\0",
])("invisible name %# is blank, and still opens where it is stored", (name) => {
  expect([isBlank(name), isValidName(name)]).toEqual([true, true]);
});

test.each(["\u200fمضخة", "👨‍👩‍👧", "1", "-"])("%j is not blank", (name) => {
  expect(isBlank(name)).toBe(false);
});
