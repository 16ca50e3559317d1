import { onlineManager } from "@tanstack/react-query";
import { MINUTE } from "../../../../contract/time";
import { answerOf, restoreQueries } from "../../../shared/queries/savedQueries";
import { useSettings } from "../../../shared/stores/settingsStore";
import { weatherQuery } from "../queries/weatherQuery";
import { usePlace } from "../stores/placeStore";
import { useLocating, usePosition } from "../stores/positionStore";
import { freshFix, lastKnownFix, locationPermission } from "./deviceLocation";

// About 2 km. A smaller move has the same weather, and would only throw its cache away.
const SAME_PLACE_DEGREES = 0.025;
const STILL_THERE_MS = 30 * MINUTE;

const isNear = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_PLACE_DEGREES && Math.abs(a.lon - b.lon) < SAME_PLACE_DEGREES;

async function saveFix({ position, locatedAt }) {
  const saved = usePosition.getState();
  if (!saved.position) return usePosition.setState({ position, locatedAt });
  if (isNear(saved.position, position)) return usePosition.setState({ locatedAt });

  const query = weatherQuery(saved.position);
  await restoreQueries([query]);
  const former = answerOf(query) ? saved.position : saved.former;
  const isBack = former && isNear(former, position);
  return usePosition.setState({
    position: isBack ? former : position,
    former: isBack ? null : former,
    locatedAt,
  });
}

/** Resolves to why there is no current position, or to null where there is one. */
async function updatePosition(permission, { ask }) {
  if (permission === "denied" && usePosition.getState().position) {
    usePosition.setState(usePosition.getInitialState());
  }
  if (permission !== "granted") return permission === "denied" ? "denied" : "unavailable";

  const fresh = await freshFix({ ask });
  const fix = fresh ?? (await lastKnownFix());
  // The system's last fix may be older than the app's own.
  if (fresh || fix?.locatedAt > (usePosition.getState().locatedAt ?? 0)) await saveFix(fix);
  return fresh || Date.now() - fix?.locatedAt < STILL_THERE_MS ? null : "unavailable";
}

let tries = 0;

async function locate({ ask, onAllowed }) {
  const thisTry = ++tries;
  useLocating.setState({ isLocating: true });
  const permission = await locationPermission({ ask });
  if (permission === "granted") onAllowed?.();
  const problem = await updatePosition(permission, { ask });
  // A try that times out after a later one has answered has nothing to add.
  if (thisTry === tries) useLocating.setState({ isLocating: false, problem });
  return problem;
}

/**
 * The reader asked for their position. Resolves to "found", also for a last known one, which
 * PlaceNote then explains; else to "denied" or "unavailable". `onAllowed` does not wait for the GPS.
 */
export async function switchToGps({ onAllowed } = {}) {
  const choice = usePlace.getState();
  const problem = await locate({ ask: true, onAllowed });
  if (!usePosition.getState().position) return problem;
  // A city chosen while the GPS was still searching is the later wish.
  if (usePlace.getState() === choice) usePlace.setState({ locationMode: "gps" });
  return "found";
}

const isFollowing = () =>
  useSettings.getState().onboarded && usePlace.getState().locationMode === "gps";

/** Follows a reader who has moved. Never prompts. */
export async function followPosition() {
  if (isFollowing() && !useLocating.getState().isLocating) await locate({ ask: false });
}

/** A phone finds its rough position by the network, so a try made without one may have failed. */
export const followOnReconnect = () =>
  onlineManager.subscribe((isOnline) => isOnline && isFollowing() && locate({ ask: false }));
