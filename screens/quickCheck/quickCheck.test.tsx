import { open, routeInFront, startApp, stored, tap, type } from "testing/phone";
import { planOf } from "testing/plans";

test("on a phone a quick check becomes a load, and ends on its system", async () => {
  await startApp(planOf());
  await open("QuickCheck");
  type("Current", "8");
  type("One-way length", "6");
  await tap("Add to a system");
  await tap("Van · 12");
  expect(routeInFront()).toBe("LoadEditor");
  await tap("Save");
  expect(routeInFront()).toBe("Overview");
  expect(stored("loads")).toMatchObject([{ powerW: 96, lengthOneWayM: 6 }]);
});
