import { existsSync, readFileSync } from "node:fs";

const FOLDER = new URL("../../../shared/data/", import.meta.url);

/** Test options for tests that read other people's recordings, which the project does not ship. */
export const NEEDS_RECORDINGS = { skip: !existsSync(FOLDER) && "../shared/data is absent" };

export const recording = (path) => readFileSync(new URL(path, FOLDER));
