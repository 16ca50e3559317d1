import { create } from "zustand";

/** What the system last answered, for Settings. `upcoming` holds the times now scheduled. */
export const useStatus = create(() => ({
  permission: "undetermined",
  isAsking: false,
  upcoming: [],
  hasFailed: false,
}));
