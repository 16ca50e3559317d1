import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { lazy, useMemo } from "react";
import { useSettings } from "../../shared/stores/settingsStore";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { awaitScreen, deferredScreen } from "./deferred";
import { navigationRef } from "./navigationRef";
import { NO_HEADER } from "./noHeader";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();
const Setup = deferredScreen("Setup");
const Article = deferredScreen("Article");
// On its own, since it brings the animation libraries.
const Feeds = lazy(() => import("../../features/news/screens/FeedsScreen"));

export default function RootStack() {
  const onboarded = useSettings((settings) => settings.onboarded);
  const { palette } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette.page],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={awaitScreen}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Feeds" component={Feeds} />
            <Stack.Screen name="Article" component={Article} />
          </>
        ) : (
          <Stack.Screen name="Setup" component={Setup} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
