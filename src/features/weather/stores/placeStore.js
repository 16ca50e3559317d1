import * as v from "valibot";
import { place } from "../../../../contract/records/place";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";

export const usePlace = createRecordStore(
  "place",
  {
    locationMode: [v.picklist(["gps", "manual"]), "gps"],
    manualPlace: [v.nullable(place), null],
  },
  movedFromSettings(),
);
