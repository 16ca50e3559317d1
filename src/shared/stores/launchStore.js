import { create } from "zustand";
import { isInFront } from "../lib/appState";

const useLaunch = create(() => ({ isLaunched: false }));

/** Whether the first screen is on show. Work that it does not need waits for this. */
export const useIsLaunched = () => useLaunch((state) => state.isLaunched);

export function finishLaunch() {
  const finish = () => setTimeout(() => useLaunch.setState({ isLaunched: true }));
  // Nothing is drawn out of sight, so there is no frame to wait for.
  if (isInFront()) requestAnimationFrame(finish);
  else finish();
}
