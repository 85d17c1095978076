import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const VAN = planOf({ loads: [{}], batteries: [{ unitAh: 123 }] });
const BOAT = planOf({ system: { id: "boat", name: "Boat" } });

async function deleteVan(app) {
  await app.seed([VAN, BOAT]);
  await app.tap("Actions for Van");
  await app.confirm("Delete");
  await app.confirm("Delete");
}

test("Undo takes back the autonomy, and then the battery that was deleted before it", async ({
  app,
  page,
}) => {
  await app.open(VAN);
  await app.tab("Batteries");
  await app.tap(/123 Ah/);
  await app.tap("Delete battery");
  await app.confirm("Delete");
  await app.fill({ Autonomy: 3 });
  await app.field("Autonomy").blur();
  const days = async () => (await app.stored("systems"))[0].autonomyDays;
  await expect.poll(days).toBe(3);

  await app.tap("Undo");
  await expect(page.getByRole("alert")).toContainText(
    /Undone. Before that: Deleted.*123/,
  );
  expect([await days(), await app.stored("batteries")]).toEqual([2, []]);
  await app.tap("Undo");
  await expect.poll(() => app.stored("batteries")).toEqual(VAN.batteries);
  await expect(app.button("Undo")).toHaveCount(0);
});

test("a message leaves a deletion's Undo on offer", async ({ app, page }) => {
  await deleteVan(app);
  await app.tap("Actions for Boat");
  await app.confirm("Share as a file");
  await expect(page.getByRole("alert")).toContainText(
    /downloads.*Deleted “Van”/,
  );
  await app.tap("Undo");
  await expect(app.button("Van")).toContainText("1 load");
});

test("after a switch to German, the toast is German and still undoes", async ({
  app,
  page,
}) => {
  await deleteVan(app);
  await app.tap("Settings");
  await app.tap("Save a backup");
  await app.choose("Deutsch");
  await expect(page.getByRole("alert")).toHaveText(
    "Eine frühere Änderung.Rückgängig",
  );
  await app.tap("Rückgängig");
  await expect.poll(() => app.stored("loads")).toEqual(VAN.loads);
});

test("a duplicate at the end of 20 systems scrolls into view", async ({
  app,
}) => {
  await app.seed(
    Array.from({ length: 20 }, (_, n) =>
      planOf({ system: { id: `s${n}`, name: `Van ${n}` } }),
    ),
  );
  await app.tap("Actions for Van 0");
  await app.confirm("Duplicate");
  await expect(app.button("Van 0 (2)")).toBeInViewport({ ratio: 1 });
});
