import {
  evaluate,
  feedOfBlock,
  feedOfLoad,
  feedsFor,
  networkOf,
  nodeOf,
  withEdits,
  withLoadsMoved,
} from "sizing";
import { planOf } from "testing/plans";
import { moveEdits } from "./moving";

const NESTED = planOf({
  system: {
    main: { lengthOneWayM: 1 },
    blocks: [
      { lengthOneWayM: 2 },
      { feed: "s-k0", lengthOneWayM: 4 },
      { feed: "battery", lengthOneWayM: 8 },
    ],
  },
  loads: [{ amps: 20, feed: "s-k1", lengthOneWayM: 0.5 }],
});
const placesOf = (plan) =>
  networkOf(plan).nodes.map(
    ({ feed, subject, number }) =>
      `${feed} > ${subject.id ?? "main"} ${number}`,
  );

test("a 20 A load on a block behind a block loads both feeders and the main cable", () => {
  expect(
    evaluate(NESTED).runs.map(({ circuit }) => circuit?.run.currentA),
  ).toEqual([20, 20, 20, 20, undefined]);
});

test("cables take the lowest free numbers in order, and a repeated number goes to the first", () => {
  const numbered = withEdits(NESTED, [
    { subject: { kind: "block", id: "s-k1" }, changes: { number: 1 } },
    { subject: { kind: "load", id: "s-l0" }, changes: { number: 1 } },
  ]);
  expect(placesOf(numbered)).toEqual([
    "battery > main 2",
    "bus > s-k0 3",
    "s-k0 > s-k1 1",
    "s-k1 > s-l0 4",
    "battery > s-k2 null",
  ]);
});

test("the blocks of a circle hang on the bus, with what hangs on them", () => {
  const blocks = [
    { feed: "s-k1" },
    { feed: "s-k0" },
    { feed: "s-k1" },
    { feed: "s-k3" },
    { feed: "gone" },
  ];
  expect(
    networkOf(planOf({ system: { blocks } })).nodes.map(({ feed }) => feed),
  ).toEqual(["battery", "bus", "bus", "s-k1", "bus", "bus"]);
});

test("a block is offered no feed that makes a circle, and an inverter none behind a converter", () => {
  expect(feedsFor(NESTED, NESTED.system.blocks[0], feedOfBlock)).toEqual([
    "bus",
    "s-k2",
    "battery",
  ]);
  const plan = planOf({
    system: {
      blocks: [
        { converter: { outputV: 12, outputA: 10 } },
        { feed: "s-k0" },
        {},
      ],
    },
  });
  expect(feedsFor(plan, { kind: "inverter", feed: "bus" }, feedOfLoad)).toEqual(
    ["bus", "s-k2", "battery"],
  );
});

test.each([
  ["s-k0", 4.5],
  ["bus", 6.5],
  ["battery", 7.5],
  ["s-k2", 0.5],
])(
  "a run of 0.5 m that moves to %s is then %d m long",
  (feed, lengthOneWayM) => {
    const edits = moveEdits(
      NESTED,
      nodeOf(NESTED, { kind: "load", id: "s-l0" }),
      feed,
    );
    expect(withEdits(NESTED, edits).loads[0]).toMatchObject({
      feed,
      lengthOneWayM,
    });
  },
);

test("a load that is taken off its block grows by that block's feeder", () => {
  expect(
    withLoadsMoved(NESTED, "s-k1", { "s-l0": false }).loads[0],
  ).toMatchObject({ feed: "s-k0", lengthOneWayM: 4.5 });
});
