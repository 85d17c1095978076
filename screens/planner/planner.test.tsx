import { fireEvent, screen } from "@testing-library/react-native";
import {
  field,
  open,
  settle,
  startApp,
  stored,
  tap,
  type,
} from "testing/phone";
import { disk } from "testing/phoneDisk";
import { planOf } from "testing/plans";

const VAN = planOf({
  loads: [{ name: "Heater", amps: 5, hoursPerDay: 2 }],
  batteries: [{}],
  chargers: [{}],
});

test("a second day is kept in its form while the device is full, and then decides the bank", async () => {
  await startApp(VAN);
  await open("Overview", { systemId: "s" });
  await tap("Batteries", "tab");
  await tap("Conditions");
  await tap("Add a second kind of day");
  type("Heater · Winter", "10");
  disk.isFull = true;
  await tap("Save");
  expect(stored("systems")).toMatchObject([{ dayNames: null }]);
  expect(field("Heater · Winter").props.value).toBe("10");

  disk.isFull = false;
  await tap("Save");
  expect(stored("loads")).toMatchObject([
    { hoursPerDay: 2, otherHoursPerDay: 10 },
  ]);
  expect(screen.getByText(/“Winter” decides the size/)).toBeTruthy();
});

async function enter(label, text) {
  type(label, text);
  fireEvent(field(label), "blur");
  await settle(200);
}

test("a saved slider follows a change of language, and shows the stored value after a failed write", async () => {
  await startApp();
  await open("Settings");
  await enter("Drop limit", "2.5");
  disk.isFull = true;
  await enter("Drop limit", "7.25");
  expect(field("Drop limit").props.value).toBe("2.5");

  disk.isFull = false;
  await enter("Drop limit", "4.5");
  await tap("Deutsch", "radio");
  await settle(200);
  expect(screen.getByDisplayValue("4,5")).toBeTruthy();
});

test("6 typed days are previewed as 120 Ah, and stored when another tab takes the field away", async () => {
  await startApp(VAN);
  await open("Overview", { systemId: "s" });
  await tap("Batteries", "tab");
  type("Autonomy", "6");
  await settle(200);
  expect(screen.getByText("120 Ah")).toBeTruthy();
  expect(stored("systems")).toMatchObject([{ autonomyDays: 2 }]);
  await tap("Loads", "tab");
  await settle(200);
  expect(stored("systems")).toMatchObject([{ autonomyDays: 6 }]);
});
