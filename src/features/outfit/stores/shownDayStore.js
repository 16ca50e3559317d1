import { create } from "zustand";

export const useShownDay = create(() => ({ choice: null }));

/** Turns the Briefing's advice to "today" or "tomorrow". With null, the advice chooses for itself. */
export const showAdviceFor = (day) =>
  useShownDay.setState({ choice: day && { day, at: Date.now() } });
