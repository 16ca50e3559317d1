import { CATEGORIES } from "../../../../contract/records/config";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { someOf } from "../../../shared/storage/fieldRules";

export const useCategories = createRecordStore(
  "categories",
  { favouriteCategories: [someOf(CATEGORIES), ["world"]] },
  movedFromSettings(),
);
