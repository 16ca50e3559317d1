import * as v from "valibot";
import { calendarDate } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";

const entry = v.object({ id: v.string(), date: calendarDate, time: v.string(), at: v.number() });

/** What was handed to the system, and when a background run last fetched the forecast. */
export const useLedger = createRecordStore("notifications", {
  written: [salvagedList(entry), []],
  forecastAt: [v.nullable(v.number()), null],
});

/** Keeps the last of `entries` for each id. Resolves once that is on the device. */
export async function saveWritten(entries) {
  const byId = new Map(entries.map(({ id, date, time, at }) => [id, { id, date, time, at }]));
  const written = [...byId.values()].sort((a, b) => a.at - b.at);
  if (JSON.stringify(written) !== JSON.stringify(useLedger.getState().written)) {
    await useLedger.setState({ written });
  }
}
