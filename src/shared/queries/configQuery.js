import { DEFAULT_CONFIG, withDefaults } from "../../../contract/defaultConfig";
import { FRESH_MS } from "../../../contract/freshness";
import { remoteConfig } from "../../../contract/records/config";
import { getRecord } from "../lib/api";
import { queryClient } from "./queryClient";
import { answerOf, useSavedQueries } from "./savedQueries";
import { savedQuery } from "./savedQuery";

// Marked, since what the defaults leave out is no word of the operator's.
const BUNDLED = { ...DEFAULT_CONFIG, isBundled: true };

export const configQuery = savedQuery({
  queryKey: ["config"],
  queryFn: async () => withDefaults(await getRecord("/config", remoteConfig)),
  schema: remoteConfig,
  freshForMs: FRESH_MS.config,
});

/** The operator's last good config; the bundled defaults until there has been one. */
export const currentConfig = () => answerOf(configQuery) ?? BUNDLED;

/** Asks the operator now, and settles for `currentConfig` where that fails. */
export const confirmedConfig = () =>
  queryClient.fetchQuery({ ...configQuery, staleTime: 0 }).catch(currentConfig);

const combine = ([{ data, errorUpdateCount, refetch }]) => ({
  config: data ?? BUNDLED,
  isSettled: data !== undefined || errorUpdateCount > 0,
  refetch,
});

export const useConfigQuery = () => useSavedQueries([configQuery], { combine });
