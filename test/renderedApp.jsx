import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../src/app/App";
import { SCREEN_RECORDS } from "../src/app/records";
import { notifier } from "../src/features/notifications/lib/device/notifier";
import { usePlace } from "../src/features/weather/stores/placeStore";
import { queryClient } from "../src/shared/queries/queryClient";
import { loadRecords } from "../src/shared/storage/createRecordStore";
import { changeSettings } from "../src/shared/stores/settingsStore";
import { hideToast } from "../src/shared/stores/toastStore";
import { useUnits } from "../src/shared/stores/unitsStore";
import { loadPhoneStyles, styleWarnings } from "./phoneStyles";
import { setBackend } from "./standIns/fixedBackend";

// The whole app under Jest. Importing this gives each test a new install, set up for Berlin.

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ status: "denied" }),
  requestForegroundPermissionsAsync: async () => ({ status: "denied" }),
}));
jest.mock("expo-background-fetch", () => ({ registerTaskAsync() {}, unregisterTaskAsync() {} }));
jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));
jest.mock("../src/features/notifications/lib/device/notifier", () => ({
  notifier:
    require("../src/features/notifications/lib/device/memoryNotifier").createMemoryNotifier(),
}));

export const START = Date.parse("2027-03-03T09:00:00Z");

const stateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === "change") stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const settle = () => pass(1000);
export const button = (name) => screen.getByRole("button", { name });

export async function press(element) {
  await act(async () => fireEvent.press(element));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const openTab = (name) => press(screen.getByTestId(`tab-${name}`));

export async function launch() {
  render(<App />);
  await settle();
  await settle();
}

/** The reader leaves the app, and comes back when the device's clock has moved by `ms`. */
export async function reopenAfter(ms) {
  const become = (state) => act(async () => [...stateListeners].forEach((each) => each(state)));
  await become("background");
  jest.setSystemTime(Date.now() + ms);
  await become("active");
  await settle();
  await settle();
}

beforeAll(loadPhoneStyles);

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  setBackend();
  hideToast();
  queryClient.clear();
  onlineManager.setOnline(true);
  await Promise.all([loadRecords(SCREEN_RECORDS), notifier.cancel(), AsyncStorage.clear()]);
  for (const record of SCREEN_RECORDS) record.setState(record.getInitialState());
  changeSettings({ onboarded: true });
  useUnits.setState({ tempUnit: "C", windUnit: "kph" });
  usePlace.setState({
    locationMode: "manual",
    manualPlace: { name: "Berlin", lat: 52.52, lon: 13.41 },
  });
});

// A class that a phone cannot draw is only a warning there.
afterEach(() => expect([...styleWarnings]).toEqual([]));
