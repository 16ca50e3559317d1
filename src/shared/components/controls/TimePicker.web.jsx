import { HOUR } from "../../../../contract/time";
import { useLocale } from "../../i18n/LocaleProvider";
import { useTheme } from "../../styles/ThemeProvider";

const twoDigitsBelow = (length) =>
  Array.from({ length }, (_, number) => String(number).padStart(2, "0"));
const HOURS = twoDigitsBelow(24);
const MINUTES = twoDigitsBelow(60);

function Part({ label, onChange, className, ...rest }) {
  return (
    <select
      aria-label={label}
      onChange={({ target }) => onChange(target.value)}
      className={`min-h-11 min-w-11 cursor-pointer appearance-none rounded-thumb border-0 bg-fill px-1 font-semibold text-body text-ink ${className}`}
      {...rest}
    />
  );
}

/** Two lists, since a browser's own time field takes its 12 or 24 hours from the browser alone. */
export default function TimePicker({ label, value, onChange }) {
  const { t, time } = useLocale();
  const { scheme } = useTheme();
  const [hour, minute] = value.split(":");
  // "7:00 AM" gives 7 and AM; "07:00" gives 07 and no period.
  const hours = HOURS.map((id) => {
    const [number, , period = ""] = time(id * HOUR).split(/[:\s]/);
    return { id, number, period };
  });
  const optionsOf = (period) =>
    hours
      .filter((each) => each.period === period)
      .map(({ id, number }) => (
        <option key={id} value={id}>
          {number}
        </option>
      ));
  const periods = [...new Set(hours.map((each) => each.period))];
  const { period } = hours[Number(hour)];

  return (
    <div
      role="group"
      aria-label={label}
      style={{ colorScheme: scheme }}
      className="flex items-center rounded-thumb bg-fill font-semibold text-body text-ink"
    >
      <Part
        label={t("common.hour")}
        value={hour}
        onChange={(picked) => onChange(`${picked}:${minute}`)}
        className="[text-align-last:right]"
      >
        {period
          ? periods.map((name) => (
              <optgroup key={name} label={name}>
                {optionsOf(name)}
              </optgroup>
            ))
          : optionsOf("")}
      </Part>
      <span aria-hidden>:</span>
      <Part
        label={t("common.minute")}
        value={minute}
        onChange={(picked) => onChange(`${hour}:${picked}`)}
        className={period ? "-mr-3" : ""}
      >
        {MINUTES.map((id) => (
          <option key={id}>{id}</option>
        ))}
      </Part>
      {period && <span className="pointer-events-none pr-3">{period}</span>}
    </div>
  );
}
