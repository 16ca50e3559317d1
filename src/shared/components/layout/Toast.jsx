import { useEffect } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLocale } from "../../i18n/LocaleProvider";
import { hideToast, useToast } from "../../stores/toastStore";
import Copy from "../basics/Copy";
import { View } from "../basics/elements";
import Touch from "../basics/Touch";

const SHOWN_MS = 5000;
const ABOVE_TAB_BAR = 72;
// Android has live regions too, and would say the message twice.
const LIVE_ON_WEB = Platform.select({ web: { "aria-live": "polite" } });

export default function Toast() {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const message = toast && t(toast.key, toast.values?.(t));

  useAnnouncement(message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      {...LIVE_ON_WEB}
      pointerEvents={toast?.action ? "box-none" : "none"}
      className="absolute inset-x-margin items-center"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      {toast && (
        <View className="min-h-11 max-w-full flex-row items-center gap-4 rounded-chip bg-ink px-5">
          <Copy variant="small" tone="page" className="shrink py-2.5">
            {message}
          </Copy>
          {toast.action && (
            <Touch
              className="justify-center"
              onPress={() => {
                hideToast();
                toast.action.run();
              }}
            >
              <Copy variant="label" tone="page" className="underline">
                {t(toast.action.key)}
              </Copy>
            </Touch>
          )}
        </View>
      )}
    </View>
  );
}
