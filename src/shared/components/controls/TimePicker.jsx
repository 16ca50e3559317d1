import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { useLocale } from "../../i18n/LocaleProvider";
import { timeOfDay } from "../../lib/wallClock";
import { useTheme } from "../../styles/ThemeProvider";
import Copy from "../basics/Copy";
import Touch from "../basics/Touch";

/** The system's picker for an "HH:mm" value. */
export default function TimePicker({ label, value, onChange }) {
  const { time, uses24Hours } = useLocale();
  const { palette, scheme } = useTheme();
  const picker = {
    mode: "time",
    // UTC both ways, since Hermes and the system can disagree on a local date's offset. The day is
    // not the first of 1970, whose midnight is 0, which the iOS picker takes for no date at all.
    timeZoneName: "UTC",
    value: new Date(`2026-01-15T${value}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accentColor={palette.accent}
        accessibilityLabel={label}
      />
    );
  }
  const shown = time(timeOfDay(value));
  return (
    <Touch
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hours })}
      className="justify-center rounded-thumb bg-fill px-3"
    >
      <Copy variant="heading">{shown}</Copy>
    </Touch>
  );
}
