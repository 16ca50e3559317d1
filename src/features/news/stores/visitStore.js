import * as v from "valibot";
import { instant } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";

/** When the reader last had the app in front of them: stories after that are new. */
export const useVisit = createRecordStore("visit", { lastSeenAt: [v.nullable(instant), null] });

export const recordVisit = (now) => useVisit.setState({ lastSeenAt: new Date(now).toISOString() });
