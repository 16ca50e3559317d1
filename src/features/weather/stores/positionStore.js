import * as v from "valibot";
import { create } from "zustand";
import { coordinates } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";

const point = [v.nullable(v.object(coordinates)), null];

/**
 * The last GPS position, already rounded, and when it was taken. `former` is the last one before
 * it that had weather. All are null once permission is refused.
 */
export const usePosition = createRecordStore("position", {
  position: point,
  locatedAt: [v.nullable(v.number()), null],
  former: point,
});

/** `problem` is why the last try found no current position: "denied" or "unavailable". */
export const useLocating = create(() => ({ isLocating: false, problem: null }));
