import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const LENGTH_HINT = "Measure from the fuse to the device, one way.";

for (const [pointer, press] of [
  ["mouse", "click"],
  ["finger", "tap"],
]) {
  test.describe(`with a ${pointer}`, () => {
    test.use({ hasTouch: press === "tap" });
    test.beforeEach(async ({ app }) => {
      await app.open(planOf({ loads: [] }));
      await app.tap("Add load");
    });

    test("typing Fridge into the prefilled name gives Fridge", async ({
      app,
      page,
    }) => {
      await app.field("Name")[press]();
      await page.keyboard.type("Fridge");
      await expect(app.field("Name")).toHaveValue("Fridge");
    });

    test("a hint opens with its field, lets a tap below it land, and closes for the next field", async ({
      app,
      page,
    }) => {
      const length = app.field("One-way length");
      const critical = page.getByRole("radio", { name: "Critical" });
      await expect(app.text(LENGTH_HINT)).toHaveCount(0);
      await expect(length).toHaveAccessibleDescription(LENGTH_HINT);

      await length[press]();
      await expect(app.text(LENGTH_HINT)).toBeVisible();
      await critical[press](press === "click" ? { delay: 150 } : {});
      await expect(critical).toBeChecked();

      await length[press]();
      await app.field("Hours")[press]();
      await expect(app.text(LENGTH_HINT)).toHaveCount(0);
      await page.keyboard.type("7");
      await expect(app.field("Hours")).toHaveValue("7");
    });
  });
}
