import { HOUR, MINUTE, SECOND } from "../../../../contract/time";
import { cacheWritesSettled } from "../../../shared/storage/cacheStorage";
import { queryClient } from "../../../shared/queries/queryClient";
import { configQuery } from "../../../shared/queries/configQuery";
import { currentQueries } from "../../briefing/queries/savedBriefing";
import { useWidgets } from "../../briefing/stores/widgetsStore";
import { useLedger } from "../stores/ledgerStore";
import { useStatus } from "../stores/statusStore";
import { dataFor } from "./wording/currentText";
import { ALL_FIGURES_MS, FORECAST_MS } from "./wording/freshData";
import { REARM, syncSchedule } from "./planning/syncSchedule";

/** No phone lets a run be aimed at a time, so runs are frequent and each decides for itself. */
export const RUN_EVERY_MS = 30 * MINUTE;

// iOS allows 30 s. Fetching ends sooner, so that what did arrive still gets written.
const RUN_LIMIT_MS = 24 * SECOND;
const FETCH_LIMIT_MS = 15 * SECOND;
const NIGHT_FORECAST_KEPT_MS = 2 * HOUR;

function within(limitMs, work) {
  let timer;
  const limit = new Promise((resolve) => (timer = setTimeout(resolve, limitMs)));
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}

/** Which widgets are worth fetching for a delivery at `at`. */
function widgetsToFetch(at, now) {
  const widgets = useWidgets.getState();
  if (at - now <= ALL_FIGURES_MS) return widgets;
  if (at - now > FORECAST_MS) return {};
  const { snapshot } = dataFor(at);
  const isRecent = snapshot && now - Date.parse(snapshot.fetchedAt) < NIGHT_FORECAST_KEPT_MS;
  return { weather: widgets.weather && !isRecent };
}

async function fetchWidgets({ weather, markets, news }) {
  const answered = [];
  const load = (query) =>
    queryClient.fetchQuery({ ...query, staleTime: 0 }).then(() => answered.push(query));
  const needed = currentQueries();
  const forecasts = weather ? needed.weather.slice(0, 1) : [];
  const others = markets || news ? [configQuery, ...needed.markets, ...needed.news] : [];
  const queries = [...forecasts, ...others];
  if (!queries.length) return "noData";

  await within(FETCH_LIMIT_MS, Promise.allSettled(queries.map(load)));
  if (answered.includes(forecasts[0])) await useLedger.setState({ forecastAt: Date.now() });
  await Promise.all([syncSchedule(), cacheWritesSettled()]);
  return answered.length ? "newData" : "failed";
}

async function refresh() {
  // Before any network call, so that the days ahead are safe whatever happens next.
  await syncSchedule(REARM.next);
  const { upcoming, hasFailed } = useStatus.getState();
  const now = Date.now();
  const next = upcoming.find(({ at }) => at > now);
  if (!next) return hasFailed ? "failed" : "noData";
  return fetchWidgets(widgetsToFetch(next.at, now));
}

/** One background run. Always resolves, to "newData", "noData" or "failed". */
export async function refreshInBackground() {
  const outcome = await within(RUN_LIMIT_MS, refresh()).catch(() => null);
  return outcome ?? "failed";
}
