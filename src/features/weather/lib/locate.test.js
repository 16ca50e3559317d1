import { onlineManager } from "@tanstack/react-query";
import * as Location from "expo-location";
import { DAY, MINUTE } from "../../../../contract/time";
import { setBackend } from "../../../../test/standIns/fixedBackend";
import { queryClient } from "../../../shared/queries/queryClient";
import { answerOf } from "../../../shared/queries/savedQueries";
import { changeSettings } from "../../../shared/stores/settingsStore";
import { keptWeatherQueries, weatherQueries, weatherQuery } from "../queries/weatherQuery";
import { choosePlace, chosenPlaces, usePlace } from "../stores/placeStore";
import { useLocating, usePosition } from "../stores/positionStore";
import { GPS_TIMEOUT_MS } from "./deviceLocation";
import { followOnReconnect, followPosition, switchToGps } from "./locate";
import { placeShown, placesOf } from "./placeShown";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const BERLIN = { lat: 52.52, lon: 13.41 };
const TOKYO = { lat: 35.69, lon: 139.69 };
const PARIS = { name: "Paris", lat: 48.85, lon: 2.35 };

const fixAt = ({ lat, lon }, ageMs = 0) => ({
  coords: { latitude: lat, longitude: lon },
  timestamp: Date.now() - ageMs,
});
const places = () => placesOf(usePlace.getState(), usePosition.getState());
const shown = () => placeShown(places(), weatherQueries(places()).map(answerOf));
const fetchWeatherAt = (place) => queryClient.fetchQuery(weatherQuery(place));

/** Without a `current` fix the GPS is silent. */
function device({ status = "granted", current = new Promise(() => {}), lastKnown = null } = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockResolvedValue(current);
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
}

async function locateIn(place) {
  device({ current: fixAt(place) });
  await switchToGps();
  await fetchWeatherAt(place);
}

async function afterTimeout(outcome) {
  await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  setBackend();
  queryClient.clear();
  onlineManager.setOnline(true);
  changeSettings({ onboarded: true });
  for (const store of [usePlace, usePosition, useLocating]) store.setState(store.getInitialState());
});

test("a position is rounded before it is kept", async () => {
  device({ current: fixAt({ lat: 52.520008, lon: 13.404954 }) });
  expect(await switchToGps()).toBe("found");
  expect(shown().place).toEqual({ lat: 52.52, lon: 13.4 });
});

test("a lost permission forgets the position, and the chosen city stands in", async () => {
  choosePlace(PARIS);
  await locateIn(BERLIN);
  device({ status: "denied" });
  await followPosition();
  expect(places()).toEqual([PARIS]);
  expect(useLocating.getState().problem).toBe("denied");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a silent GPS gives way to the last known position after 15 s", async () => {
  device({ lastKnown: fixAt(BERLIN, MINUTE) });
  const outcome = switchToGps();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(shown().place).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe("found");
  expect(shown().place).toEqual(BERLIN);
  expect(useLocating.getState().problem).toBeNull();
});

test("a weeks-old position keeps its date, and is not taken for a current one", async () => {
  await locateIn(BERLIN);
  const { locatedAt } = usePosition.getState();
  jest.setSystemTime(Date.now() + 20 * DAY);
  device({ lastKnown: fixAt(TOKYO, 30 * DAY) });
  await afterTimeout(switchToGps());
  expect(usePosition.getState()).toMatchObject({ position: BERLIN, locatedAt });
  expect(useLocating.getState().problem).toBe("unavailable");
});

test("a silent GPS with nothing known is reported, and the chosen city stays", async () => {
  choosePlace(PARIS);
  device();
  expect(await afterTimeout(switchToGps())).toBe("unavailable");
  expect(places()).toEqual([PARIS]);
});

test("a city chosen while the GPS searches is kept, even the one that was chosen before", async () => {
  choosePlace(PARIS);
  device({ lastKnown: fixAt(BERLIN) });
  const outcome = switchToGps();
  choosePlace(PARIS);
  await afterTimeout(outcome);
  expect(places()).toEqual([PARIS]);
});

test("a few streets away is the same place", async () => {
  await locateIn(BERLIN);
  device({ current: fixAt({ lat: 52.53, lon: 13.4 }) });
  await followPosition();
  expect(places()).toEqual([BERLIN]);
});

test("opened in Tokyo with no network, Berlin is marked and not renewed until Tokyo has weather", async () => {
  await locateIn(BERLIN);
  device({ current: fixAt(TOKYO) });
  await followPosition();
  expect(shown()).toMatchObject({ place: BERLIN, isFormerPlace: true });
  const renewed = weatherQueries(places()).filter((query) => query.enabled);
  expect(renewed.map((query) => query.queryKey)).toEqual([weatherQuery(TOKYO).queryKey]);

  await fetchWeatherAt(TOKYO);
  expect(shown()).toMatchObject({ place: TOKYO, isFormerPlace: false });
});

test("a position that needs the network is found on reconnecting, also during a silent try", async () => {
  await locateIn(BERLIN);
  onlineManager.setOnline(false);
  const stop = followOnReconnect();
  device();
  const silentTry = followPosition();
  await jest.advanceTimersByTimeAsync(5000);

  device({ current: fixAt(TOKYO) });
  onlineManager.setOnline(true);
  await afterTimeout(silentTry);
  stop();
  expect(places()[0]).toEqual(TOKYO);
  expect(useLocating.getState()).toEqual({ isLocating: false, problem: null });
});

test("the five places before the chosen one are kept, each once, with their weather", async () => {
  await locateIn(BERLIN);
  for (const lat of [1, 2, 3, 4, 5, 6, 7, 4]) choosePlace({ name: `Town ${lat}`, lat, lon: 0 });
  expect(chosenPlaces(usePlace.getState()).map(({ lat }) => lat)).toEqual([4, 7, 6, 5, 3, 2]);
  const kept = keptWeatherQueries(usePlace.getState(), usePosition.getState());
  expect(kept.map(({ queryKey }) => queryKey[1])).toEqual([4, 7, 6, 5, 3, 2, BERLIN.lat]);
});
