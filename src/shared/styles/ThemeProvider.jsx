import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, use, useDeferredValue, useMemo } from "react";
import { useColorScheme } from "react-native";
import { View } from "../components/basics/elements";
import TapShield from "../components/basics/TapShield";
import { useSettings } from "../stores/settingsStore";
import { paletteOf } from "./themes";

const ThemeContext = createContext(null);

/** `{palette, scheme}`, for what classes cannot colour: SVG, gradients, native controls. */
export const useTheme = () => use(ThemeContext);

/** Hands the palette to classes. A modal needs its own, since on web it sits outside the root. */
export function ThemeSurface({ children }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
      <TapShield />
    </View>
  );
}

export default function ThemeProvider({ children }) {
  const appearance = useDeferredValue(useSettings((settings) => settings.appearance));
  const themeId = useDeferredValue(useSettings((settings) => settings.themeId));
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  const theme = useMemo(() => {
    const palette = paletteOf(themeId, scheme);
    const variables = vars(
      Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])),
    );
    return { palette, scheme, variables };
  }, [themeId, scheme]);

  return (
    <ThemeContext value={theme}>
      <ThemeSurface>{children}</ThemeSurface>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
    </ThemeContext>
  );
}
