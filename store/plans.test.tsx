import { evaluate } from "sizing";
import { planOf } from "testing/plans";
import { editSystem, planAfter } from "./index";

test("a change is previewed without touching the plan that it starts from", () => {
  const plan = planOf({ loads: [{ amps: 10 }] });
  const preview = planAfter(plan, editSystem("s", { voltage: 24 }));
  expect(evaluate(preview).circuits["s-l0"].run.currentA).toBe(5);
  expect(plan.system.voltage).toBe(12);
});
