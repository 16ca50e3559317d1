import * as v from "valibot";
import { roundCoordinate } from "../../../../contract/coordinates";
import { place } from "../../../../contract/records/place";
import { weatherSnapshot } from "../../../../contract/records/weather";
import { getRecord } from "../../../shared/lib/api";

export const fetchWeather = ({ lat, lon }) =>
  getRecord("/weather", weatherSnapshot, { lat: roundCoordinate(lat), lon: roundCoordinate(lon) });

export const fetchPlaces = (q, lang, signal) =>
  getRecord("/places", v.array(place), { q, lang }, signal);
