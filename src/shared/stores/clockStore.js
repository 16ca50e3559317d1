import { create } from "zustand";
import { MINUTE } from "../../../contract/limits";

const useClock = create(() => ({ now: Date.now() }));

/** The time, renewed each minute and on return to the app, so that no screen shows yesterday. */
export const useNow = () => useClock((state) => state.now);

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
  return () => clearTimeout(timer);
}
