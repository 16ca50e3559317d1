import { LANGUAGES } from "../../contract/records/fields.js";
import { fold } from "./fold.js";
import { readTable } from "./readTable.js";

// Where the usual name is not the one that Intl gives.
const COUNTRY_NAMES = {
  en: { HK: "Hong Kong", MO: "Macao" },
  ru: { US: "США", HK: "Гонконг", MO: "Макао", ZA: "ЮАР" },
};
const ALSO_CALLED = {
  US: "USA America Америка Соединенные Штаты",
  GB: "UK Great Britain Британия",
  AE: "UAE Эмираты",
  RU: "РФ Russian Federation Российская Федерация",
  BY: "Белоруссия РБ",
  CZ: "Czech Republic",
  DE: "Deutschland",
  NL: "Holland Голландия",
  TR: "Turkey",
  "CA.01": "AB",
  "CA.02": "BC",
  "CA.08": "ON",
  "CA.10": "QC",
  "AU.02": "NSW",
  "AU.04": "QLD",
  "AU.08": "WA",
  "RU.47": "МО Подмосковье",
};

export const inEachLanguage = (valueIn) =>
  Object.fromEntries(LANGUAGES.map((lang) => [lang, valueIn(lang)]));

function readRegions() {
  const table = readTable("regions");
  const countries = inEachLanguage((lang) => new Intl.DisplayNames(lang, { type: "region" }));
  return Array.from({ length: table.length }, (_, row) => {
    const [code, zone, en, ru] = table.cells(row);
    const iso = code.slice(0, 2);
    const country = inEachLanguage((lang) => COUNTRY_NAMES[lang][iso] ?? countries[lang].of(iso));
    const words = [
      en,
      ru,
      code.replace(/\d/g, ""),
      country.en,
      country.ru,
      ALSO_CALLED[iso],
      ALSO_CALLED[code],
    ];
    return {
      code,
      zone,
      names: { en, ru: ru || en },
      country,
      words: ` ${fold(words.join(" "))} `,
    };
  });
}

/** What searches scan is in typed arrays, by a place's id; the rest is decoded by `at`. */
export function readPlaceTable() {
  const table = readTable("places");
  const { length } = table;
  const regions = readRegions();
  const [lats, lons, sizes, radii] = Array.from({ length: 4 }, () => new Float32Array(length));
  const regionIds = new Uint16Array(length);
  const isQuarter = new Uint8Array(length);
  for (let id = 0; id < length; id += 1) {
    const [lat, lon, population, radius, region, town] = table.cells(id, 6);
    lats[id] = Number(lat);
    lons[id] = Number(lon);
    sizes[id] = Math.log10(Number(population));
    radii[id] = Number(radius);
    regionIds[id] = Number(region);
    isQuarter[id] = Number(town !== "");
  }

  function at(id) {
    const [lat, lon, , , region, town, en, ru, district, detailEn, detailRu] = table.cells(id);
    return {
      lat: Number(lat),
      lon: Number(lon),
      names: { en, ru: ru || en },
      region: regions[region],
      town: town === "" ? null : at(Number(town)),
      district,
      details: { en: detailEn, ru: detailRu },
    };
  }

  return { length, lats, lons, sizes, radii, regions, regionIds, isQuarter, at };
}
