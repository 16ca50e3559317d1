import { QueryClientProvider } from "@tanstack/react-query";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "../shared/components/layout/CrashGuard";
import Toast from "../shared/components/layout/Toast";
import LocaleProvider from "../shared/i18n/LocaleProvider";
import { removeCached } from "../shared/storage/cacheStorage";
import { queryClient } from "../shared/queries/queryClient";
import { ClockProvider } from "../shared/stores/clockStore";
import { useIsLaunched } from "../shared/stores/launchStore";
import ThemeProvider from "../shared/styles/ThemeProvider";
import Upkeep from "./Upkeep";

const NO_INSETS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

/** Fetched data is the likeliest cause of a crash, and the only one that is safe to drop. */
async function forgetFetchedData() {
  queryClient.clear();
  await removeCached();
}

const UpkeepOnceLaunched = () => useIsLaunched() && <Upkeep />;

export default function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <ThemeProvider>
            <CrashGuard beforeRetry={forgetFetchedData}>
              <ClockProvider>
                {children}
                <UpkeepOnceLaunched />
              </ClockProvider>
            </CrashGuard>
            <Toast />
          </ThemeProvider>
        </LocaleProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
