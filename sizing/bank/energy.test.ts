import { codesOf, planOf } from "testing/plans";
import { evaluate, runtimesOf } from "sizing";

const inverter = (powerW, hoursPerDay = 1) => ({
  kind: "inverter",
  powerW,
  hoursPerDay,
  idleW: 15,
  lengthOneWayM: 1,
});
const appliance = (powerW, hoursPerDay, dutyPct = 100) => ({
  kind: "appliance",
  powerW,
  hoursPerDay,
  dutyPct,
});

test("a mains fridge keeps its inverter idling all day: 248 Ah of AGM", () => {
  const { bank, energy } = evaluate(
    planOf({
      system: { bankPlan: { chemistry: "agm", dodPct: 50 } },
      loads: [inverter(1000), appliance(45, 24, 30)],
    }),
  );
  expect(bank.recommendedAh).toBe(248);
  expect(energy.uses[0]).toMatchObject({ hours: 24, isRaised: true });
});

test.each([
  [2, [2, 6]],
  [6, [6, 1]],
])(
  "beside a 6 h appliance, a small inverter on for %d h and a large one for 1 h count %j",
  (smallH, hours) => {
    const { uses } = evaluate(
      planOf({
        loads: [inverter(300, smallH), inverter(2000), appliance(50, 6)],
      }),
    ).energy;
    expect(uses.slice(0, 2).map((use) => use.hours)).toEqual(hours);
  },
);

test("a 10 W mains router runs 36 h on 100 Ah of LiFePO4, with the inverter's 15 W", () => {
  const evaluation = evaluate(
    planOf({
      loads: [inverter(1000), appliance(10, 24)],
      batteries: [{ chemistry: "lifepo4", dodPct: 80 }],
    }),
  );
  expect(runtimesOf(evaluation)[1].hours).toBeCloseTo(35.9, 1);
});

test.each([
  [
    "both all day",
    [appliance(900, 24), appliance(900, 24)],
    ["inverterOverloaded"],
  ],
  [
    "one all day",
    [appliance(200, 24), appliance(900, 1)],
    ["inverterOverloaded"],
  ],
  ["in turns", [appliance(900, 1), appliance(900, 1)], ["appliancesTakeTurns"]],
  ["exactly its rating", [appliance(100, 24), appliance(900, 1)], []],
  ["one too large", [appliance(1200, 24)], ["applianceTooLarge"]],
])("appliances on a 1,000 W inverter, %s", (_name, appliances, codes) => {
  const evaluation = evaluate(
    planOf({ loads: [inverter(1000), ...appliances] }),
  );
  expect(
    codesOf(evaluation).filter((code) => /^(inverter|appliance)/.test(code)),
  ).toEqual(codes);
});

test.each([
  ["agm", null, false],
  ["agm", 100, true],
  ["lifepo4", null, true],
])(
  "a 245 A thruster overloads 100 Ah of %s with a stated limit of %s: %s",
  (chemistry, maxDischargeA, overloads) => {
    const evaluation = evaluate(
      planOf({
        loads: [{ kind: "motor", amps: 245, hoursPerDay: 0.02 }],
        batteries: [{ chemistry, maxDischargeA }],
      }),
    );
    expect(evaluation.energy.peakA).toBe(245);
    expect(codesOf(evaluation).includes("dischargeLimit")).toBe(overloads);
  },
);

test("a bank that is only recommended must deliver a 2,000 W inverter's 196 A", () => {
  const fields = {
    system: { bankPlan: { chemistry: "lifepo4", dodPct: 80 } },
    loads: [inverter(2000), appliance(1500, 0.1)],
  };
  const { bank } = evaluate(planOf(fields));
  expect(bank.recommendedAh).toBe(40);
  expect(bank.mustDeliverA).toBeCloseTo(196, 0);
  expect(
    evaluate(planOf({ ...fields, batteries: [{}] })).bank.mustDeliverA,
  ).toBeNull();
});
