import * as Location from "expo-location";
import { backendCalls, setBackend } from "../../../../test/standIns/fixedBackend";
import { queryClient } from "../../../shared/queries/queryClient";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import { choosePlace, usePosition } from "../stores/positionStore";
import { followPosition, switchToGps } from "./locate";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const BERLIN = { lat: 52.52, lon: 13.41 };
const PARIS = { name: "Paris", lat: 48.85, lon: 2.35 };
const fix = (latitude, longitude) => ({ coords: { latitude, longitude } });
const place = () => choosePlace(useSettings.getState(), usePosition.getState().position);

function device({
  status = "granted",
  current = new Promise(() => {}),
  lastKnown = null,
  saved = null,
}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockResolvedValue(current);
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  usePosition.setState({ position: saved });
}

beforeEach(() => {
  jest.useFakeTimers();
  setBackend();
  queryClient.clear();
  changeSettings({ onboarded: true, locationMode: "gps", manualPlace: null });
});

test("a position is rounded before it is kept", async () => {
  device({ current: fix(52.520008, 13.404954) });
  expect(await switchToGps()).toBe("found");
  expect(place()).toEqual({ lat: 52.52, lon: 13.4 });
});

test("a refusal forgets the position and falls back on the chosen city, or on none", async () => {
  device({ status: "denied", saved: BERLIN });
  await followPosition();
  expect(place()).toBeNull();
  changeSettings({ manualPlace: PARIS });
  expect(place()).toEqual(PARIS);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a silent GPS gives way to the last known position after 15 s", async () => {
  device({ lastKnown: fix(48.8534, 2.3488) });
  const outcome = switchToGps();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(place()).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe("found");
  expect(place()).toEqual({ lat: 48.85, lon: 2.35 });
});

test("a silent GPS with nothing known is reported", async () => {
  device({});
  const outcome = switchToGps();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe("unavailable");
});

test("a city chosen while the GPS searches is kept", async () => {
  device({ lastKnown: fix(52.52, 13.41) });
  const outcome = switchToGps();
  changeSettings({ locationMode: "manual", manualPlace: PARIS });
  await jest.advanceTimersByTimeAsync(15_000);
  await outcome;
  expect(place()).toEqual(PARIS);
});

test("a few streets away is the same place", async () => {
  device({ current: fix(52.53, 13.4), saved: BERLIN });
  await followPosition();
  expect(place()).toEqual(BERLIN);
  expect(backendCalls).toEqual([]);
});

test("a move takes effect once the new place has weather", async () => {
  device({ current: fix(48.85, 2.35), saved: BERLIN });
  setBackend({ weather: { fail: "offline" } });
  await followPosition();
  expect(place()).toEqual(BERLIN);
  setBackend();
  await followPosition();
  expect(place()).toEqual({ lat: 48.85, lon: 2.35 });
});
