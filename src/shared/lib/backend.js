import * as v from "valibot";
import { roundCoordinate } from "../../../contract/coordinates";
import { remoteConfig } from "../../../contract/records/config";
import { feedAnswer } from "../../../contract/records/feed";
import { place } from "../../../contract/records/place";
import { quote } from "../../../contract/records/quote";
import { weatherSnapshot } from "../../../contract/records/weather";
import { api } from "./api";

async function get(path, schema, params, signal) {
  const { data } = await api.get(path, { params, signal });
  return v.parse(schema, data);
}

export const fetchConfig = () => get("/config", remoteConfig);

export const fetchWeather = ({ lat, lon }, lang) =>
  get("/weather", weatherSnapshot, { lat: roundCoordinate(lat), lon: roundCoordinate(lon), lang });

export const fetchPlaces = (q, lang, signal) => get("/places", v.array(place), { q, lang }, signal);

export const fetchQuotes = (symbols) =>
  get("/quotes", v.array(quote), { symbols: [...symbols].sort().join(",") });

export const fetchFeed = (url) => get("/feed", feedAnswer, { url });
