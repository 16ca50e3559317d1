import * as v from "valibot";
import { place } from "../../../../contract/records/place";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";

export const MAX_RECENT_PLACES = 5;

/** `earlierPlaces` were chosen before `manualPlace`, the latest first. */
export const usePlace = createRecordStore(
  "place",
  {
    locationMode: [v.picklist(["gps", "manual"]), "gps"],
    manualPlace: [v.nullable(place), null],
    earlierPlaces: [salvagedList(place), []],
  },
  movedFromSettings(),
);

export const chosenPlaces = ({ manualPlace, earlierPlaces }) =>
  [manualPlace, ...earlierPlaces].filter(Boolean);

export function choosePlace(manualPlace) {
  const isOther = ({ lat, lon }) => lat !== manualPlace.lat || lon !== manualPlace.lon;
  usePlace.setState((state) => ({
    locationMode: "manual",
    manualPlace,
    earlierPlaces: chosenPlaces(state).filter(isOther).slice(0, MAX_RECENT_PLACES),
  }));
}
