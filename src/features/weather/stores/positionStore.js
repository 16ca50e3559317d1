import * as v from "valibot";
import { create } from "zustand";
import { coordinates } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";

/** The last GPS position, already rounded. Null once permission is refused. */
export const usePosition = createRecordStore("position", {
  position: [v.nullable(v.object(coordinates)), null],
});

export const useLocating = create(() => ({ isLocating: false }));

export const choosePlace = ({ locationMode, manualPlace }, position) =>
  locationMode === "manual" ? manualPlace : (position ?? manualPlace);
