import "../shared/styles/global.css";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useLayoutEffect, useState } from "react";
import { finishLaunch } from "../shared/stores/launchStore";
import Providers from "./Providers";
import RootStack from "./navigation/RootStack";
import { prepareApp } from "./prepareApp";

preventAutoHideAsync();

export default function App() {
  const [isReady, setReady] = useState(false);
  // A layout effect starts the reads without waiting for an empty frame.
  useLayoutEffect(() => {
    prepareApp().then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (!isReady) return;
    hide();
    finishLaunch();
  }, [isReady]);

  return (
    isReady && (
      <Providers>
        <RootStack />
      </Providers>
    )
  );
}
