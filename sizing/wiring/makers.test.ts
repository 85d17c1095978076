import { evaluate, fixesFor, LOAD_STARTS } from "sizing";
import makers from "testing/fixtures/makers.json";
import { planOf, sizesOf } from "testing/plans";
import { sizeByLabel } from "./wires";

/** A row as its owner would enter it: the editor's starting values, and the manual's fuse. */
function planFor(kind, { volts, watts, amps, type, fuseA }, { oneWayM, wire }) {
  const system = {
    voltage: volts,
    wireStandard: wire.includes("AWG") ? "awg" : "metric",
  };
  const cable = { lengthOneWayM: oneWayM, makerFuseA: fuseA };
  if (type === "dcdc")
    return planOf({
      system,
      chargers: [
        {
          type,
          outputA: amps,
          feed: "battery",
          supply: { ...cable, dropLimitPct: 5 },
        },
      ],
    });
  if (kind === "charger")
    return planOf({
      system,
      chargers: [{ type, outputA: amps, feed: "battery", ...cable }],
    });
  const load =
    kind === "fridge"
      ? { powerW: 45, peakW: 125, dropLimitPct: volts === 24 ? 1.5 : null }
      : { kind, ...LOAD_STARTS[kind], powerW: watts ?? amps * volts };
  return planOf({ system, loads: [{ ...load, ...cable, feed: "battery" }] });
}

/** With the first fix, where one cable is not enough. */
function answerTo(plan) {
  const { circuit } = evaluate(plan).runs.at(-1);
  return circuit.chosenSize
    ? circuit
    : fixesFor(plan, circuit.findings[0])[0]?.circuit;
}

const rows = makers.tables.flatMap(({ kind, maker, models }) =>
  models.flatMap((model) =>
    model.rows.map((row) => {
      const answer = answerTo(planFor(kind, model, row));
      return {
        kind,
        name: `${maker} ${model.model}, ${model.volts} V, ${row.oneWayM} m`,
        makers: sizesOf({
          cables: row.cables,
          chosenSize: { label: row.wire },
          fuseA: model.fuseA,
        }),
        answer,
        areaRatio:
          answer &&
          (answer.cables * answer.chosenSize.areaMm2) /
            (row.cables * sizeByLabel(row.wire, "standard").areaMm2),
      };
    }),
  ),
);

test("every row of the makers' tables gets an answer with no error", () => {
  const lines = rows.map(
    ({ name, makers, answer, areaRatio }) =>
      `${name.padEnd(58)} ${makers.padEnd(20)} ${sizesOf(answer ?? {}).padEnd(26)} ${areaRatio?.toFixed(2)}`,
  );
  process.stdout.write(
    `${"".padEnd(58)} ${"Maker".padEnd(20)} ${"App".padEnd(26)} Copper\n${lines.join("\n")}\n`,
  );
  expect(
    rows
      .filter(({ answer }) => !answer || answer.status === "error")
      .map(({ name }) => name),
  ).toEqual([]);
});

test("the app's copper is from 0.6 to 2.7 times the maker's", () => {
  expect(
    rows
      .filter(({ areaRatio }) => areaRatio < 0.6 || areaRatio > 2.7)
      .map(({ name }) => name),
  ).toEqual([]);
});

test("the fridge gets its maker's wire in every row", () => {
  expect(
    new Set(
      rows
        .filter(({ kind }) => kind === "fridge")
        .map(({ areaRatio }) => areaRatio),
    ),
  ).toEqual(new Set([1]));
});

test.each(makers.trollingMotors.rows)(
  "a trolling motor of $amps A at $oneWayM m gets at least its maker's $wire",
  ({ amps, oneWayM, wire }) => {
    const load = {
      kind: "motor",
      ...LOAD_STARTS.motor,
      amps,
      hoursPerDay: 3,
      lengthOneWayM: oneWayM,
    };
    const system = {
      vesselType: "boat",
      wireStandard: "awg",
      insulation: "marine",
    };
    const { chosenSize } = answerTo(planOf({ system, loads: [load] }));
    expect(chosenSize.areaMm2).toBeGreaterThanOrEqual(
      sizeByLabel(wire, "marine").areaMm2,
    );
  },
);

test.each(makers.converters.rows)(
  "the input of $model is close to its maker's figures",
  ({ inputV, outputV, outputA, makerInputA, inputFuseA, inputWireUnder3M }) => {
    const block = {
      converter: { outputV, outputA },
      makerFuseA: inputFuseA ?? null,
    };
    const circuit = answerTo(
      planOf({ system: { voltage: inputV, blocks: [block] } }),
    );
    if (makerInputA)
      expect(Math.abs(circuit.run.currentA / makerInputA - 1)).toBeLessThan(
        0.11,
      );
    else {
      expect(circuit).toMatchObject({ fuseA: inputFuseA, status: "ok" });
      expect(circuit.chosenSize.areaMm2).toBeGreaterThan(
        0.6 * sizeByLabel(inputWireUnder3M, "standard").areaMm2,
      );
    }
  },
);

test("every inverter on 24 V gets at least its maker's copper", () => {
  const inverters = rows.filter(
    ({ kind, name }) => kind === "inverter" && name.includes(", 24 V"),
  );
  expect(inverters).toHaveLength(3);
  expect(inverters.filter(({ areaRatio }) => areaRatio < 1)).toEqual([]);
});
