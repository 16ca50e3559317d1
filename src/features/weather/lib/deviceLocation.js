import * as Location from "expo-location";
import { roundCoordinate } from "../../../../contract/coordinates";
import { MINUTE, SECOND } from "../../../../contract/time";

export const GPS_TIMEOUT_MS = 15 * SECOND;

const rounded = (fix) =>
  fix && {
    position: {
      lat: roundCoordinate(fix.coords.latitude),
      lon: roundCoordinate(fix.coords.longitude),
    },
    locatedAt: fix.timestamp,
  };

/** "granted", "denied" or "undetermined". Only `ask` may show the system's prompt. */
export async function locationPermission({ ask }) {
  const request = ask
    ? Location.requestForegroundPermissionsAsync
    : Location.getForegroundPermissionsAsync;
  return (await request().catch(() => ({ status: "undetermined" }))).status;
}

/** A fresh `{position, locatedAt}`, or null when there is none within the timeout. */
export function freshFix({ ask }) {
  // The library has no timeout of its own, and can hang.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), GPS_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: ask,
      // On web the library otherwise accepts a position of any age.
      maximumAge: 5 * MINUTE,
    })
      .then(rounded, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

export const lastKnownFix = () => Location.getLastKnownPositionAsync().then(rounded, () => null);
