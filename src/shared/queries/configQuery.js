import { DEFAULT_CONFIG, withDefaults } from "../../../contract/defaultConfig";
import { FRESH_MS } from "../../../contract/freshness";
import { remoteConfig } from "../../../contract/records/config";
import { fetchConfig } from "../lib/backend";
import { queryClient } from "./queryClient";
import { useSavedQueries } from "./savedQueries";

export const configQuery = {
  queryKey: ["config"],
  queryFn: async () => withDefaults(await fetchConfig()),
  staleTime: FRESH_MS.config,
  meta: { schema: remoteConfig },
};

/** The operator's last good config; the bundled defaults until there has been one. */
export const currentConfig = () => queryClient.getQueryData(configQuery.queryKey) ?? DEFAULT_CONFIG;

const combine = ([result]) => ({
  config: result.data ?? DEFAULT_CONFIG,
  isSettled: result.data !== undefined || result.errorUpdateCount > 0,
});

export const useConfigQuery = () => useSavedQueries([configQuery], { combine });
