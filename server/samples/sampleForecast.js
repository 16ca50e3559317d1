import { SNOW_CM_PER_MM } from "../../contract/conditions.js";
import { DAY, HOUR } from "../../contract/time.js";
import { loadGazetteer } from "../places/gazetteer.js";
import { drift } from "./noise.js";
import { hourAngle, northernSummer, sunHeight, sunOn } from "./sun.js";
import { writeForecast } from "./writeForecast.js";

const SEASON_LAG = 28 * DAY;
const SNOW_BELOW_C = 0.5;

const tenths = (value) => Math.round(value * 10) / 10;
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function conditionCode({ cloud, millimetres, temperature }) {
  if (millimetres === 0) return clamp(Math.floor(cloud * 6) - 1, 0, 3);
  const strength = millimetres < 1 ? 0 : millimetres < 2.5 ? 1 : 2;
  if (temperature < SNOW_BELOW_C) return [71, 73, 75][strength];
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
    wind_gusts_10m: tenths(wind * (1.4 + 0.5 * cloud)),
    precipitation_probability: Math.round(clamp((cloud - 0.55) * 330, 0, 100)),
    precipitation: millimetres,
    snowfall: temperature < SNOW_BELOW_C ? tenths(millimetres * SNOW_CM_PER_MM) : 0,
    uv_index: tenths(11 * Math.max(0, sun) ** 2.4 * (1 - 0.6 * cloud)),
  };
}

/** Made-up weather that follows latitude, season and hour, in the place's own time zone. */
export const sampleForecast = (place, now) =>
  writeForecast({
    now,
    timeZone: loadGazetteer().timeZoneAt(place.lat, place.lon),
    valuesAt: (time) => valuesAt(time, place),
    sunOn: (midnight) => sunOn(midnight, place),
  });
