import { evaluate } from "sizing";
import { planOf } from "testing/plans";
import { editSystem } from "./index";
import { dataOf, planIn } from "./plans";

test("a change is previewed without touching the plan that it starts from", () => {
  const plan = planOf({ loads: [{ amps: 10 }] });
  const preview = planIn(editSystem("s", { voltage: 24 })(dataOf(plan)), "s");
  expect(evaluate(preview).circuits["s-l0"].run.currentA).toBe(5);
  expect(plan.system.voltage).toBe(12);
});
