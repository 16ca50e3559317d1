import { useTheme } from "../../styles/ThemeProvider";

export default function TimePicker({ label, value, onChange }) {
  const { scheme } = useTheme();
  return (
    <input
      type="time"
      required
      aria-label={label}
      // Uncontrolled, because a half-typed time reads as "" and must not be reset under the reader.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{ colorScheme: scheme }}
      className="box-border min-h-11 max-w-full rounded-thumb border-0 bg-fill px-3 font-semibold text-body text-ink"
    />
  );
}
