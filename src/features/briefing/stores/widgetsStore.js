import * as v from "valibot";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";

export const WIDGETS = ["weather", "markets", "news"];

export const useWidgets = createRecordStore(
  "widgets",
  Object.fromEntries(WIDGETS.map((widget) => [widget, [v.boolean(), true]])),
  movedFromSettings((settings) => ({ ...settings.widgets })),
);
