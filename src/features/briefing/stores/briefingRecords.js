import { useUnhurried } from "../../../shared/hooks/useUnhurried";
import { useSettings } from "../../../shared/stores/settingsStore";
import { useUnits } from "../../../shared/stores/unitsStore";
import { useAssets } from "../../markets/stores/assetsStore";
import { useCategories } from "../../news/stores/categoriesStore";
import { useVisit } from "../../news/stores/visitStore";
import { useOutfit } from "../../outfit/stores/outfitStore";
import { usePlace } from "../../weather/stores/placeStore";
import { usePosition } from "../../weather/stores/positionStore";
import { useWidgets } from "./widgetsStore";

const STORES = {
  settings: useSettings,
  units: useUnits,
  widgets: useWidgets,
  place: usePlace,
  position: usePosition,
  outfit: useOutfit,
  assets: useAssets,
  categories: useCategories,
  visit: useVisit,
};

/** Every record that the briefing or its wording is made from. */
export const BRIEFING_RECORDS = Object.values(STORES);

/** Each record whole, by name, so that no reader of them can leave a field out. */
export const currentRecords = () =>
  Object.fromEntries(Object.entries(STORES).map(([name, store]) => [name, store.getState()]));

export function watchRecords(listener) {
  const stops = BRIEFING_RECORDS.map((store) => store.subscribe(() => listener()));
  return () => stops.forEach((stop) => stop());
}

const ALL_RECORDS = { subscribe: watchRecords, getState: currentRecords };

export const useRecords = () => useUnhurried(ALL_RECORDS);
