import { queryClient } from "../../../shared/queries/queryClient";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import { weatherQuery } from "../queries/weatherQuery";
import { useLocating, usePosition } from "../stores/positionStore";
import { freshPosition, lastKnownPosition, locationPermission } from "./deviceLocation";

// About 2 km. A smaller move has the same weather, and would only throw its cache away.
const SAME_PLACE_DEGREES = 0.025;

const isNear = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_PLACE_DEGREES && Math.abs(a.lon - b.lon) < SAME_PLACE_DEGREES;

async function updatePosition({ ask }) {
  const saved = usePosition.getState().position;
  const permission = await locationPermission({ ask });
  if (permission === "denied" && saved) usePosition.setState({ position: null });
  if (permission !== "granted") return permission === "denied" ? "denied" : "unavailable";

  const position = (await freshPosition({ ask })) ?? (await lastKnownPosition()) ?? saved;
  if (!position) return "unavailable";
  if (saved && isNear(saved, position)) return "found";

  if (saved && !ask) {
    // Unasked, the old city stays on screen, under its own name, until the new one has weather.
    const query = weatherQuery(position);
    await queryClient.prefetchQuery(query);
    if (!queryClient.getQueryData(query.queryKey)) return "found";
  }
  usePosition.setState({ position });
  return "found";
}

async function locate(options) {
  useLocating.setState({ isLocating: true });
  try {
    return await updatePosition(options);
  } finally {
    useLocating.setState({ isLocating: false });
  }
}

/** The reader asked for their position. Resolves to "found", "denied" or "unavailable". */
export async function switchToGps() {
  const { manualPlace } = useSettings.getState();
  const outcome = await locate({ ask: true });
  // A city chosen while the GPS was still searching is the later wish.
  if (outcome === "found" && useSettings.getState().manualPlace === manualPlace) {
    changeSettings({ locationMode: "gps" });
  }
  return outcome;
}

/** Follows a reader who has moved. Never prompts. */
export async function followPosition() {
  const { locationMode, onboarded } = useSettings.getState();
  if (onboarded && locationMode === "gps" && !useLocating.getState().isLocating) {
    await locate({ ask: false });
  }
}
