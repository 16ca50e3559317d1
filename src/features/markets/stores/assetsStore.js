import * as v from "valibot";
import { MAX_TRACKED_ASSETS } from "../../../../contract/limits";
import { asset } from "../../../../contract/records/config";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";

const TRACKED_AT_FIRST = 5;

const numbered = (assets) =>
  assets
    .filter(({ symbol }, index) => assets.findIndex((each) => each.symbol === symbol) === index)
    .slice(0, MAX_TRACKED_ASSETS)
    .map(({ symbol, name }, order) => ({ symbol, name, order }));

/** `assets` is null until the reader edits the list, so that it follows the operator's catalogue. */
export const useAssets = createRecordStore("assets", {
  assets: [v.nullable(v.pipe(salvagedList(asset), v.transform(numbered))), null],
});

/** The reader's list under the operator's present names. One that has left the catalogue `isWithdrawn`. */
export function trackedAssets(assets, { assetCatalogue, isBundled }) {
  if (!assets) return numbered(assetCatalogue.slice(0, TRACKED_AT_FIRST));
  // The bundled catalogue says nothing of what the operator offers.
  if (isBundled) return assets;
  return assets.map((asset) => {
    const listed = assetCatalogue.find(({ symbol }) => symbol === asset.symbol);
    return listed ? { ...asset, name: listed.name } : { ...asset, isWithdrawn: true };
  });
}

export const saveAssets = (assets) => useAssets.setState({ assets: numbered(assets) });
