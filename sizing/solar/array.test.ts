import { evaluate, panelFaultOf } from "sizing";
import solar from "testing/fixtures/solar.json";
import { countedOf, planOf } from "testing/plans";

const arrayOf = (array, voltage = 12) =>
  evaluate(
    planOf({ system: { voltage, wireStandard: "awg" }, chargers: [{ array }] }),
  ).arrays["s-c0"];

/** A published array by its place in the fixture, which has its source. */
function published(index, more = {}) {
  const {
    source: _source,
    says: _says,
    systemV,
    ...array
  } = solar.arrays[index];
  return arrayOf({ ...array, ...more }, systemV);
}

test("Studer's three panels are 0–5% above its 130.8 V, and a fourth is too many", () => {
  expect(published(0).coldV / 130.8).toBeCloseTo(1.025, 1);
  expect(countedOf(published(0))).toEqual([]);
  expect(countedOf(published(0, { series: 4 }))).toEqual([
    "error:arrayVoltage",
  ]);
});

test.each([
  [4, ["error:arrayVoltage"], 174.64],
  [3, [], 130.98],
  [2, ["error:arrayTooLow"], 87.32],
])(
  "%d of MidNite's 37 V panels in series on 48 V give %j at %d V",
  (series, codes, coldV) => {
    const array = published(1, { series });
    expect(countedOf(array)).toEqual(codes);
    expect(array.coldV).toBeCloseTo(coldV);
  },
);

test("the cable of Renogy's two strings carries 17.9 A, with no fuse", () => {
  expect(published(2)).toMatchObject({
    designA: expect.closeTo(17.97, 1),
    fuseA: null,
    stringFuseA: null,
    joint: "connectors",
    chosenSize: { label: "10 AWG" },
  });
});

test("four strings of 12.28 A get 20 A each and a combiner box", () => {
  expect(published(3)).toMatchObject({
    stringFuseA: 20,
    joint: "combinerBox",
    status: "ok",
  });
});

test("the van's two 300 W panels get its builder's 8 AWG and no string fuses", () => {
  expect(published(4)).toMatchObject({
    chosenSize: { label: "8 AWG" },
    stringFuseA: null,
    status: "ok",
  });
});

test("three 22.5 V panels in series are too low for 48 V", () => {
  expect(countedOf(published(5))).toEqual(["error:arrayTooLow"]);
});

test("two strings of 5.75 A are too much for a controller that takes 10 A", () => {
  expect(countedOf(arrayOf({ strings: 2, maxInputA: 10 }))).toEqual([
    "error:arrayCurrent",
  ]);
});

test("the cable is at least 12 AWG, and takes no credit for its route or insulation", () => {
  expect(
    arrayOf({
      iscA: 1,
      lengthOneWayM: 1,
      routing: "open",
      insulation: "marine",
    }),
  ).toMatchObject({ chosenSize: { label: "12 AWG" }, ampacityA: 17.5 });
});

test.each(
  solar.panels.map((panel, index) => ({
    ...panel,
    fuseA: [10, 15, null, 25][index],
  })),
)(
  "$model is a plausible label, whose three strings get $fuseA A each",
  ({ model: _model, fuseA, ...panel }) => {
    expect(panelFaultOf(panel)).toBeNull();
    expect(panelFaultOf({ ...panel, vocV: panel.iscA, iscA: panel.vocV })).toBe(
      "swapped",
    );
    expect(panelFaultOf({ ...panel, unitW: 2 * panel.unitW })).toBe(
      "tooManyWatts",
    );
    expect(panelFaultOf({ ...panel, vocV: 2 * panel.vocV })).toBe(
      "tooFewWatts",
    );
    const array = arrayOf({ ...panel, strings: 3 });
    expect(array.stringFuseA).toBe(fuseA);
    expect(countedOf(array)).toEqual(fuseA ? [] : ["error:arrayFuse"]);
  },
);
