import { QueryClientProvider } from "@tanstack/react-query";
import { create } from "react-test-renderer";
import { prepareApp } from "../../src/app/prepareApp";
import Upkeep from "../../src/app/Upkeep";
import { useBriefingInputs } from "../../src/features/briefing/queries/useBriefingInputs";
import { queryClient } from "../../src/shared/queries/queryClient";
import { ClockProvider } from "../../src/shared/stores/clockStore";
import { finishLaunch, useIsLaunched } from "../../src/shared/stores/launchStore";

/** Asks for what the Briefing asks for, and draws nothing. */
function Briefing() {
  useBriefingInputs();
  return useIsLaunched() && <Upkeep />;
}

/** Starts the app as App.jsx does, less its screens. Resolves to the mounted tree. */
export async function mountApp() {
  await prepareApp();
  const tree = create(
    <QueryClientProvider client={queryClient}>
      <ClockProvider>
        <Briefing />
      </ClockProvider>
    </QueryClientProvider>,
  );
  finishLaunch();
  return tree;
}
