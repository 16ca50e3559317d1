import { DAY, HOUR } from "../../contract/time.js";
import { drift } from "./noise.js";
import { writeForecast } from "./writeForecast.js";

const RADIANS = Math.PI / 180;
const YEAR = 365.2425 * DAY;
const SEASON_LAG = 28 * DAY;

const tenths = (value) => Math.round(value * 10) / 10;
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** 1 at the June solstice and -1 at the December one. */
const northernSummer = (time) => Math.cos((2 * Math.PI * (time - Date.UTC(2000, 5, 21))) / YEAR);
const declination = (time) => 23.44 * RADIANS * northernSummer(time);
const hourAngle = (time, lon) => ((time / DAY) * 360 + lon - 180) * RADIANS;

/** The sine of the sun's height. */
function sunHeight(time, { lat, lon }) {
  const [place, sun] = [lat * RADIANS, declination(time)];
  const overhead = Math.cos(place) * Math.cos(sun) * Math.cos(hourAngle(time, lon));
  return Math.sin(place) * Math.sin(sun) + overhead;
}

function sunOn(midnight, { lat, lon }, zoneHours) {
  const noon = midnight + (12 + zoneHours - lon / 15) * HOUR;
  const horizon = -Math.tan(lat * RADIANS) * Math.tan(declination(noon));
  if (horizon >= 1) return [midnight, midnight];
  if (horizon <= -1) return [midnight, midnight + DAY];
  const halfDay = (Math.acos(horizon) / (2 * Math.PI)) * DAY;
  return [noon - halfDay, noon + halfDay];
}

function conditionCode({ cloud, millimetres, temperature }) {
  if (millimetres === 0) return clamp(Math.floor(cloud * 6) - 1, 0, 3);
  const strength = millimetres < 1 ? 0 : millimetres < 2.5 ? 1 : 2;
  if (temperature < 0.5) return [71, 73, 75][strength];
  return (temperature > 22 ? [80, 81, 95] : [61, 63, 65])[strength];
}

function valuesAt(time, place) {
  const { lat, lon } = place;
  const wander = (what, hours) =>
    drift(`${what} ${Math.round(lat)} ${Math.round(lon)}`, time / (hours * HOUR));
  const cloud = 0.65 * wander("front", 19) + 0.35 * wander("cloud", 5);
  const climate = 27 - 0.0066 * lat ** 2 + 0.21 * lat * northernSummer(time - SEASON_LAG);
  const afternoon = Math.cos(hourAngle(time - 3 * HOUR, lon));
  const temperature = climate + 10 * (wander("air", 37) - 0.5) + (6 - 4 * cloud) * afternoon;
  const wind = 4 + 42 * wander("wind", 11) ** 3;
  const millimetres = tenths(Math.max(0, cloud - 0.68) * 12);
  const sun = sunHeight(time, place);
  const mugginess = Math.max(0, temperature - 20) * 0.4;
  return {
    temperature_2m: tenths(temperature),
    apparent_temperature: tenths(temperature - 1 - wind * 0.14 + mugginess),
    relative_humidity_2m: Math.round(clamp(45 + 50 * cloud - 10 * afternoon, 15, 100)),
    weather_code: conditionCode({ cloud, millimetres, temperature }),
    wind_speed_10m: tenths(wind),
    is_day: sun > 0 ? 1 : 0,
    precipitation_probability: Math.round(clamp((cloud - 0.55) * 330, 0, 100)),
    precipitation: millimetres,
    uv_index: tenths(11 * Math.max(0, sun) ** 2.4 * (1 - 0.6 * cloud)),
  };
}

/** Made-up weather that follows latitude, season and hour, in the zone of the longitude. */
export function sampleForecast(place, now) {
  const zoneHours = Math.round(place.lon / 15);
  return writeForecast({
    now,
    // The signs of these zone names are the reverse of their offsets.
    timeZone: `Etc/GMT${zoneHours > 0 ? "-" : "+"}${Math.abs(zoneHours)}`,
    valuesAt: (time) => valuesAt(time, place),
    sunOn: (midnight) => sunOn(midnight, place, zoneHours),
  });
}
