import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import SetupScreen from "../../features/setup/screens/SetupScreen";
import { useSettings } from "../../shared/stores/settingsStore";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { navigationRef } from "./navigationRef";
import { NO_HEADER } from "./noHeader";
import { SCREENS } from "./screenTable";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

export default function RootStack() {
  const onboarded = useSettings((settings) => settings.onboarded);
  const { palette } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette.page],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {SCREENS.map(({ name, Screen }) => (
              <Stack.Screen key={name} name={name} component={Screen} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
