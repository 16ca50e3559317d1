import { createContext, use, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useUnhurried } from "../hooks/useUnhurried";
import { onForeground } from "../lib/appState";
import { deviceUses24Hours } from "../lib/device";
import { useSettings } from "../stores/settingsStore";
import { useUnits } from "../stores/unitsStore";
import { createLocale } from "./createLocale";
import { i18n } from "./index";

const LocaleContext = createContext(null);

export const useLocale = () => use(LocaleContext);

export default function LocaleProvider({ children }) {
  // Not useDeferredValue: an urgent pass in mid-switch gets a new `t`, and redraws all at once.
  const { language } = useUnhurried(useSettings);
  const { tempUnit, windUnit } = useUnhurried(useUnits);
  const { t } = useTranslation("translation", { i18n, lng: language });
  const [uses24Hours, setUses24Hours] = useState(deviceUses24Hours);
  useEffect(() => onForeground(() => setUses24Hours(deviceUses24Hours())), []);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  const locale = useMemo(
    () => createLocale({ language, tempUnit, windUnit, uses24Hours, t }),
    [language, tempUnit, windUnit, uses24Hours, t],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
