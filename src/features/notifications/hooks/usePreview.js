import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";
import { useBriefingInputs } from "../../briefing/queries/useBriefingInputs";
import { refreshedText } from "../lib/wording/deliveryText";

/** What the scheduled `entry` would say after a refresh, or null where that adds nothing. */
export function usePreview(entry) {
  const { inputs } = useBriefingInputs();
  const text = refreshedText(inputs, entry, { now: useNow(), locale: useLocale() });
  const isRicher = text.hasFigures && (text.title !== entry.title || text.body !== entry.body);
  return isRicher ? text : null;
}
