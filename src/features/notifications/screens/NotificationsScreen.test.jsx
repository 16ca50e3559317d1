import { act, screen, within } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { button, launch, openTab, press, settle } from "../../../../test/renderedApp";
import { notifier } from "../lib/device/notifier";
import { changeSchedule, useSchedule } from "../stores/scheduleStore";

const toggle = (name) => screen.getByRole("switch", { name });
const mainSwitch = () => toggle(/Morning notification/);

async function openSettings(schedule) {
  // A Wednesday, at 05:00 in whatever zone the test runs in.
  jest.setSystemTime(new Date(2027, 2, 3, 5));
  changeSchedule({ ...schedule });
  await launch();
  await openTab("settings");
}

async function openDetails(schedule) {
  await openSettings(schedule);
  await press(screen.getByTestId("notification-details"));
}

afterEach(() => jest.restoreAllMocks());

test("the switch says when the next one is due", async () => {
  await openSettings();
  for (const [schedule, text] of [
    [{}, /Next: today at 0?8:00/],
    [{ notifyTime: "04:00" }, /Next: tomorrow at 0?4:00/],
    [{ notifyDays: [6], weekendTime: "10:00" }, /Next: Saturday, March 6, at 10:00/],
  ]) {
    act(() => void changeSchedule(schedule));
    await settle();
    expect(mainSwitch()).toHaveTextContent(text);
  }
});

test("a schedule that the system refused says so, until a retry works", async () => {
  const schedule = jest.spyOn(notifier, "schedule").mockRejectedValue(new Error("Refused"));
  await openSettings({ notifyTime: "09:15" });
  expect(mainSwitch()).not.toHaveTextContent(/Next/);
  schedule.mockRestore();
  await press(button("Try again"));
  expect(screen.queryByText("Couldn't schedule the notification.")).toBeNull();
  expect(mainSwitch()).toHaveTextContent(/Next: today at 0?9:15/);
});

test("the last day cannot be switched off, and the weekend's time is remembered", async () => {
  await openDetails({ notifyDays: [1, 6], weekendTime: "10:00" });
  await press(screen.getByRole("checkbox", { name: "Monday" }));
  await press(screen.getByRole("checkbox", { name: "Saturday" }));
  expect(useSchedule.getState().notifyDays).toEqual([6]);

  await press(toggle("Another time at weekends"));
  expect(useSchedule.getState().weekendTime).toBeNull();
  await press(toggle("Another time at weekends"));
  expect(useSchedule.getState().weekendTime).toBe("10:00");
});

test("the previews are the entries as they stand, and the morning's after a refresh", async () => {
  await openDetails();
  await press(toggle(/Tomorrow's outfit/));
  const pending = await notifier.pending();
  for (const [testID, id] of [
    ["notification-preview", "briefing-2027-03-03"],
    ["evening-preview", "evening-2027-03-03"],
  ]) {
    const { body } = pending.find((entry) => entry.id === id);
    expect(body).toMatch(/^Berlin, by today's forecast/);
    expect(within(screen.getByTestId(testID)).getByText(body)).toBeOnTheScreen();
  }
  expect(screen.getByTestId("notification-refreshed")).toHaveTextContent(/\d°, light rain · BTC/);
});

test("with the permission revoked, a test gives the hint, which opens system settings", async () => {
  await openDetails();
  jest.spyOn(notifier, "permission").mockResolvedValue("denied");
  const openSystemSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await press(button("Send a test now"));
  expect(screen.queryByText("Test notification sent")).toBeNull();
  await press(mainSwitch());
  expect(mainSwitch()).not.toBeChecked();
  await press(button("Open system settings"));
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([30, 31])("at version %i, only Android 12 has the exact-alarm row", async (version) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  await openDetails();
  const rows = screen.queryAllByRole("button", { name: /Arrive on the minute/ });
  expect(rows).toHaveLength(Platform.OS === "android" && version === 31 ? 1 : 0);
});
