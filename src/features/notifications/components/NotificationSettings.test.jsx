import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import LocaleProvider from "../../../shared/i18n/LocaleProvider";
import { ClockProvider, tickClock } from "../../../shared/stores/clockStore";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import ThemeProvider from "../../../shared/styles/ThemeProvider";
import { loadSavedBriefing } from "../../briefing/queries/savedBriefing";
import { notifier } from "../lib/device/notifier";
import { syncSchedule } from "../lib/planning/syncSchedule";
import NotificationSettings from "./NotificationSettings";

jest.mock("../lib/device/notifier", () => ({
  notifier: require("../lib/device/memoryNotifier").createMemoryNotifier(),
}));

const mainSwitch = () => screen.getByRole("switch", { name: /Morning notification/ });
const press = (element) => act(async () => fireEvent.press(element));

async function show(settings) {
  await loadSavedBriefing();
  changeSettings({ ...useSettings.getInitialState(), onboarded: true, ...settings });
  await syncSchedule();
  tickClock();
  render(
    <LocaleProvider>
      <ThemeProvider>
        <ClockProvider>
          <NotificationSettings />
        </ClockProvider>
      </ThemeProvider>
    </LocaleProvider>,
  );
}

// A Wednesday, at 07:00 in whatever zone the test runs in.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 3, 7) }));
afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, /Next: today at 0?8:00/],
  [{ notifyTime: "06:00" }, /Next: tomorrow at 0?6:00/],
  [{ notifyDays: [6], weekendTime: "10:00" }, /Next: Sat, Mar 6 at 10:00/],
])("with %j it says when the next one is due", async (settings, text) => {
  await show(settings);
  expect(mainSwitch()).toHaveTextContent(text);
});

test("the last day cannot be switched off", async () => {
  await show({ notifyDays: [1, 2] });
  await press(screen.getByRole("checkbox", { name: "Monday" }));
  await press(screen.getByRole("checkbox", { name: "Tuesday" }));
  expect(useSettings.getState().notifyDays).toEqual([2]);
});

test("denied, the switch stays off and the hint opens system settings", async () => {
  jest.spyOn(notifier, "permission").mockResolvedValue("denied");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await show();
  await press(mainSwitch());
  expect(mainSwitch()).not.toBeChecked();
  await press(screen.getByRole("button", { name: "Open system settings" }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a schedule that the system refused says so, until a retry works", async () => {
  const schedule = jest.spyOn(notifier, "schedule").mockRejectedValue(new Error("Refused"));
  await show({ notifyTime: "09:15" });
  expect(mainSwitch()).not.toHaveTextContent(/Next/);
  schedule.mockRestore();
  await press(screen.getByRole("button", { name: "Try again" }));
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(screen.queryByText("Couldn't schedule the notification.")).toBeNull();
  expect(mainSwitch()).toHaveTextContent(/Next: today at 0?9:15/);
});

test.each([30, 31])("at version %i, only Android 12 has the exact-alarm row", async (version) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  await show();
  const rows = screen.queryAllByRole("button", { name: /Arrive on the minute/ });
  expect(rows).toHaveLength(Platform.OS === "android" && version === 31 ? 1 : 0);
});
