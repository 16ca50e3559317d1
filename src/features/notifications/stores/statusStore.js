import { create } from "zustand";
import { deviceWall } from "../../../shared/lib/wallClock";

/** What the system last answered, for Settings. `upcoming` holds the entries now scheduled. */
export const useStatus = create(() => ({
  permission: "undetermined",
  isAsking: false,
  upcoming: [],
  wallOf: deviceWall,
  hasFailed: false,
}));
