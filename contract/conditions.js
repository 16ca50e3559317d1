// WMO code: [kind, English, Russian, English at night, Russian at night]
const CONDITIONS = {
  0: ["clear", "sunny", "солнечно", "clear", "ясно"],
  1: ["mostlyClear", "mostly sunny", "малооблачно", "mostly clear"],
  2: ["partlyCloudy", "partly cloudy", "переменная облачность"],
  3: ["overcast", "overcast", "пасмурно"],
  45: ["fog", "fog", "туман"],
  48: ["fog", "freezing fog", "туман с изморозью"],
  51: ["drizzle", "light drizzle", "лёгкая морось"],
  53: ["drizzle", "drizzle", "морось"],
  55: ["drizzle", "heavy drizzle", "сильная морось"],
  56: ["freezingRain", "light freezing drizzle", "лёгкая ледяная морось"],
  57: ["freezingRain", "freezing drizzle", "ледяная морось"],
  61: ["rain", "light rain", "небольшой дождь"],
  63: ["rain", "rain", "дождь"],
  65: ["rain", "heavy rain", "сильный дождь"],
  66: ["freezingRain", "light freezing rain", "слабый ледяной дождь"],
  67: ["freezingRain", "freezing rain", "ледяной дождь"],
  71: ["snow", "light snow", "небольшой снег"],
  73: ["snow", "snow", "снег"],
  75: ["snow", "heavy snow", "сильный снег"],
  77: ["snow", "snow grains", "снежная крупа"],
  80: ["showers", "light showers", "кратковременный дождь"],
  81: ["showers", "showers", "ливень"],
  82: ["showers", "heavy showers", "сильный ливень"],
  85: ["snowShowers", "snow showers", "кратковременный снег"],
  86: ["snowShowers", "heavy snow showers", "сильный снегопад"],
  95: ["thunderstorm", "thunderstorm", "гроза"],
  // Servers send 96 and 99 for any strong storm, so the texts promise no hail.
  96: ["thunderstorm", "strong thunderstorm", "сильная гроза"],
  99: ["thunderstorm", "severe thunderstorm", "очень сильная гроза"],
};
const UNKNOWN = ["unknown", "conditions unknown", "нет данных об облачности"];

/** The depth of snow that the weather source gives for a millimetre of water. */
export const SNOW_CM_PER_MM = 0.7;

export const CONDITION_CODES = Object.keys(CONDITIONS).map(Number);

export const conditionKind = (code) => (CONDITIONS[code] ?? UNKNOWN)[0];

/** Lower case, as it stands inside a sentence. */
export function conditionText(code, language, isDay) {
  const [, en, ru, enNight = en, ruNight = ru] = CONDITIONS[code] ?? UNKNOWN;
  // Where day or night is unknown, the night's words are the ones that cannot be wrong.
  if (language === "ru") return isDay ? ru : ruNight;
  return isDay ? en : enNight;
}
