import fc from "fast-check";
import { RANGES } from "sizing";
import { between, SEEDED } from "testing/arbitraries";
import { formatForField, formatNumber } from "./formatNumber";
import { readNumber } from "./readNumber";

const AMPS = { range: RANGES.currentA, unit: "A" };
const WATTS = { range: RANGES.powerW, unit: "W" };
const METRES = { range: RANGES.lengthM, unit: "m" };
const FEET = { range: RANGES.lengthM, unit: "ft" };
const HOURS = { range: RANGES.hours, unit: "h" };
const CELSIUS = { range: RANGES.coldestC, unit: "°C" };

test.each([
  ["2.5", AMPS, 2.5],
  [" 2,5 ", AMPS, 2.5],
  [".5", AMPS, 0.5],
  [",5", AMPS, 0.5],
  ["5.", AMPS, 5],
  ["0,125", AMPS, 0.125],
  ["1 200", AMPS, 1200],
  ["1\u202f200,5", AMPS, 1200.5],
  ["1.200,5", AMPS, 1200.5],
  ["1,200.5", AMPS, 1200.5],
  ["1200.125", AMPS, 1200.125],
  ["10 A", AMPS, 10],
  ["10a", AMPS, 10],
  ["10 amps", AMPS, 10],
  ["60 Watt", WATTS, 60],
  ["10 ft", FEET, 3.048],
  ["10'", FEET, 3.048],
  ["−5 °C", CELSIUS, -5],
  ["-0", CELSIUS, 0],
  ["１２．５　Ａ", AMPS, 12.5],
  ["١٢٫٥", AMPS, 12.5],
  ["۱٬۲۰۹", AMPS, 1209],
  ["\u200e12,5\u200f A\u202c", AMPS, 12.5],
  ["\u2066-5\u2069", CELSIUS, -5],
  ["", { ...AMPS, optional: true }, null],
])("%j is read as its number", (text, rule, value) => {
  expect(readNumber(text, rule)).toEqual({ value, problem: null });
});

test.each([
  ["500 mA", AMPS, 0.5],
  ["350ma", AMPS, 0.35],
  ["2 kW", WATTS, 2000],
  ["1,1 Kilowatt", WATTS, 1100],
  ["500 mW", WATTS, 0.5],
  ["16 ft", METRES, 4.8768],
  ["16 pieds", METRES, 4.8768],
  ["5 m", FEET, 5],
  ["80 cm", METRES, 0.8],
  ["35 Zentimeter", FEET, 0.35],
  ["2500 mm", METRES, 2.5],
  ["18 pulgadas", METRES, 0.4572],
  ["12'6\"", METRES, 3.81],
  ["12’ 6”", FEET, 3.81],
  ["12'-6''", FEET, 3.81],
  ["12 ft. 6 in.", FEET, 3.81],
  ["12'6", FEET, 3.81],
  ["1m50", METRES, 1.5],
  ["1 m 5 cm", METRES, 1.05],
  ["30 min", HOURS, 0.5],
  ["45 minuten", HOURS, 0.75],
  ["1:30", HOURS, 1.5],
  ["１：３０ Std.", HOURS, 1.5],
  ["1h30", HOURS, 1.5],
  ["1 uur 6 min", HOURS, 1.1],
  ["2h 15m", HOURS, 2.25],
  ["36 h", { range: RANGES.autonomyDays, unit: "days" }, 1.5],
  ["14 °F", CELSIUS, -10],
  ["-4F", CELSIUS, -20],
])("%j is converted", (text, rule, value) => {
  expect(readNumber(text, rule)).toEqual({
    value,
    problem: null,
    isConverted: true,
  });
});

test("1.500 kW names both readings in kilowatts", () => {
  expect(readNumber("1.500 kW", WATTS).problem).toEqual({
    cause: "ambiguous",
    asThousands: 1500,
    asDecimal: 1.5,
    typedUnit: "kW",
  });
});

test.each([
  ["", AMPS, "missing"],
  ["abc", AMPS, "notANumber"],
  ["1e3", AMPS, "notANumber"],
  ["1,2,3", AMPS, "notANumber"],
  ["0x10", AMPS, "notANumber"],
  ["1 2", AMPS, "notANumber"],
  ["1.200.5", AMPS, "notANumber"],
  [".", AMPS, "notANumber"],
  ["60 W", AMPS, "wrongUnit"],
  ["2 MW", WATTS, "wrongUnit"],
  ["2 kWh", WATTS, "wrongUnit"],
  ["6 mm²", METRES, "wrongUnit"],
  ["5²", METRES, "wrongUnit"],
  ["30 m", HOURS, "wrongUnit"],
  ["1:30", METRES, "notANumber"],
  ["1:3", HOURS, "notANumber"],
  ["1:60", HOURS, "notANumber"],
  ["1:30 min", HOURS, "notANumber"],
  ["1:30:00", HOURS, "notANumber"],
  ["1h5", HOURS, "notANumber"],
  ["1m5", METRES, "notANumber"],
  ["1'000", METRES, "notANumber"],
  ["6mm2", METRES, "notANumber"],
  ["5'12\"", FEET, "notANumber"],
  ["5 ft 6 cm", FEET, "notANumber"],
  ["\u202e12", AMPS, "notANumber"],
  ["\u200f", AMPS, "missing"],
  ["24:01", HOURS, "outOfRange"],
  ["101 kW", WATTS, "outOfRange"],
  ["0", AMPS, "outOfRange"],
  ["-3", METRES, "outOfRange"],
  ["3281", FEET, "outOfRange"],
  ["1,5", { range: RANGES.count, unit: "count" }, "notWhole"],
  ["1".repeat(1e6), AMPS, "tooLong"],
])("case %# is refused with its cause", (text, rule, cause) => {
  expect(readNumber(text, rule)).toMatchObject({
    value: null,
    problem: { cause },
  });
});

test.each(["1,200", "1.200", "1.200 W"])("%s names both readings", (text) => {
  expect(readNumber(text, WATTS).problem).toEqual({
    cause: "ambiguous",
    asThousands: 1200,
    asDecimal: 1.2,
  });
});

test("any text gives a problem, or a number in range that has the typed digits", () => {
  const keypad = fc.string({
    unit: fc.constantFrom(..."0011223456789..,, -+eaWx\u00a0"),
    maxLength: 10,
  });
  const digitsOf = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  let accepted = 0;
  fc.assert(
    fc.property(
      fc.oneof(keypad, keypad, fc.string({ unit: "binary" })),
      (text) => {
        const { value, problem } = readNumber(text, WATTS);
        if (problem) return value === null;
        accepted++;
        return (
          value > 0 &&
          value <= 100_000 &&
          digitsOf(value.toFixed(10)) === digitsOf(text)
        );
      },
    ),
    { ...SEEDED, numRuns: 20_000 },
  );
  expect(accepted).toBeGreaterThan(1000);
});

test("feet and inches, and hours and minutes, add up however they are written", () => {
  fc.assert(
    fc.property(fc.nat(23), fc.integer({ min: 1, max: 11 }), (large, small) => {
      for (const text of [`${large}'${small}"`, `${large} ft ${small} in`])
        expect(readNumber(text, METRES).value).toBeCloseTo(
          (12 * large + small) * 0.0254,
          9,
        );
      const minutes = String(5 * small).padStart(2, "0");
      for (const text of [`${large}:${minutes}`, `${large}h${minutes}`])
        expect(readNumber(text, HOURS).value).toBeCloseTo(
          large + small / 12,
          9,
        );
    }),
    SEEDED,
  );
});

test("whatever the app puts into a field reads back within 0.5%", () => {
  const values = fc.oneof(
    between(1e-6, 1),
    between(1, 2000),
    fc.integer({ min: 1, max: 2e6 }).map((n) => n / 1000),
  );
  fc.assert(
    fc.property(values, fc.constantFrom(".", ","), (value, mark) => {
      const read = readNumber(formatForField(value, mark), AMPS).value;
      expect(Math.abs(read / value - 1)).toBeLessThanOrEqual(0.005);
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test.each([
  [3.048, "3,0480"],
  [65 / 12, "5,42"],
  [100, "100"],
  [0, "0"],
  [-5, "-5"],
])("%d stands in a German field as %s", (value, text) => {
  expect(formatForField(value, ",")).toBe(text);
});

test.each([
  [4.777778, 2, "4.78"],
  [1200, 1, "1200"],
  [100, 0, "100"],
  [0.001, 1, "< 0.1"],
  [0, 1, "0"],
  [-20, 0, "−20"],
])("%d with %d decimals is shown as %s", (value, decimals, text) => {
  expect(formatNumber(value, decimals, ".")).toBe(text);
});
