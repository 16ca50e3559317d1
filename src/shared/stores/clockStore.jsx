import { createContext, use, useDeferredValue } from "react";
import { create } from "zustand";
import { MINUTE } from "../../../contract/time";
import { onForeground } from "../lib/appState";

const useClock = create(() => ({ now: Date.now() }));
const NowContext = createContext(null);

/** The time, renewed each minute and on return to the app, so that no screen shows yesterday. */
export const useNow = () => use(NowContext);

export function ClockProvider({ children }) {
  // Deferred, since a tick redraws most screens.
  const now = useDeferredValue(useClock((state) => state.now));
  return <NowContext value={now}>{children}</NowContext>;
}

export const tickClock = () => useClock.setState({ now: Date.now() });

export function startClock() {
  let timer;
  const waitForNextMinute = () => {
    timer = setTimeout(
      () => {
        tickClock();
        waitForNextMinute();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  waitForNextMinute();
  const stopWatching = onForeground(tickClock);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
