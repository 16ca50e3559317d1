import { useState } from "react";
import { Platform, RefreshControl } from "react-native";
import { useLocale } from "../i18n/LocaleProvider";
import { useTheme } from "../styles/ThemeProvider";
import IconButton from "../components/controls/IconButton";

/** Pull to refresh as `control`; on web, where a page cannot be pulled, a header `button`. */
export function useRefresh(statuses) {
  const { t } = useLocale();
  const { palette } = useTheme();
  const [busy, setBusy] = useState(false);
  const refresh = async () => {
    setBusy(true);
    await Promise.allSettled(statuses.map((status) => status.refresh()));
    setBusy(false);
  };

  if (Platform.OS === "web") {
    const label = t("common.refresh");
    return {
      button: <IconButton icon="refresh" label={label} disabled={busy} onPress={refresh} />,
    };
  }
  return {
    control: (
      <RefreshControl
        refreshing={busy}
        onRefresh={refresh}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.fill}
      />
    ),
  };
}
