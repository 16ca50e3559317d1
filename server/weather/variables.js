// The source's variables, each with our name for it, its units and its range.

// Each unit that the format names, with its conversion to ours.
const same = (value) => value;
const CELSIUS = { "°C": same, "°F": (f) => ((f - 32) * 5) / 9 };
const KPH = {
  "km/h": same,
  "mp/h": (mph) => mph * 1.609344,
  mph: (mph) => mph * 1.609344,
  "m/s": (ms) => ms * 3.6,
  kn: (knots) => knots * 1.852,
};
const MILLIMETRES = { mm: same, inch: (inches) => inches * 25.4 };
const CENTIMETRES = { cm: same, inch: (inches) => inches * 2.54 };

// A value outside its range is a fill value such as -999, so it is unknown.
const temperature = (name) => ({ name, units: CELSIUS, min: -120, max: 90 });
const percentage = (name) => ({ name, min: 0, max: 100 });
const ultraviolet = (name) => ({ name, min: 0, max: 40 });
const conditionCode = { name: "weather_code", min: 0, max: 9999 };
const speed = (name) => ({ name, units: KPH, min: 0, max: 500 });
// Sources charge by the variable, so what follows from the others is read if sent, but not asked for.
const derivable = (field) => ({ ...field, isDerivable: true });

export const INSTANT_FIELDS = {
  tempC: temperature("temperature_2m"),
  feelsLikeC: temperature("apparent_temperature"),
  windKph: speed("wind_speed_10m"),
  humidity: percentage("relative_humidity_2m"),
  isDay: derivable({ name: "is_day", min: 0, max: 1, as: Boolean }),
};
export const CURRENT_FIELDS = { ...INSTANT_FIELDS, conditionCode };
// The source's manual calls the hourly code an instant, but works it out from these amounts.
export const PRECEDING_HOUR_FIELDS = {
  conditionCode,
  rainChancePct: percentage("precipitation_probability"),
  precipMm: { name: "precipitation", units: MILLIMETRES, min: 0, max: 1000 },
  snowCm: { name: "snowfall", units: CENTIMETRES, min: 0, max: 1000 },
  gustKph: speed("wind_gusts_10m"),
  uvIndex: ultraviolet("uv_index"),
};
export const DAY_FIELDS = {
  minC: derivable(temperature("temperature_2m_min")),
  maxC: derivable(temperature("temperature_2m_max")),
  rainChancePct: derivable(percentage("precipitation_probability_max")),
  conditionCode: derivable(conditionCode),
  uvIndexMax: derivable(ultraviolet("uv_index_max")),
};

const namesOf = (fields) =>
  Object.values(fields).flatMap(({ name, isDerivable }) => (isDerivable ? [] : name));

export const WANTED_VARIABLES = {
  current: namesOf(CURRENT_FIELDS),
  hourly: namesOf({ ...INSTANT_FIELDS, ...PRECEDING_HOUR_FIELDS }),
  daily: ["sunrise", "sunset"],
};
