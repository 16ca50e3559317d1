import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { COLUMNS, dataFile } from "../server/places/dataFiles.js";
import { announce } from "./lib/run.mjs";
import { nameRows } from "./places/nameRows.mjs";
import { withNames } from "./places/names.mjs";
import { withRegions } from "./places/regions.mjs";
import { readSources } from "./places/sources.mjs";
import { withTowns } from "./places/towns.mjs";
import { withDetails } from "./places/twins.mjs";
import { withUpdates } from "./places/updates.mjs";

// Makes server/places/data from GeoNames. docs/places.md describes each step.

function write(table, rows) {
  const cells = rows.map((row) => COLUMNS[table].map((column) => row[column]));
  const text = [COLUMNS[table], ...cells].map((line) => `${line.join("\t")}\n`).join("");
  writeFileSync(dataFile(table), gzipSync(text, { level: 9 }));
  console.log(`${table}: ${rows.length} rows`);
}

const sources = readSources();
announce("Making the gazetteer");
const named = withNames(withUpdates(sources), sources);
const { places: placed, regions } = withRegions(named, sources);
const places = withDetails(withTowns(placed), regions);

write("regions", regions);
write("places", places);
write("names", nameRows(places));
