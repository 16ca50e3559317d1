import { create } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";
import * as v from "valibot";
import { REQUEST_TIMEOUT_MS } from "../../../contract/limits";

const DEVELOPMENT_PORT = 8080;

function backendAddress() {
  if (!__DEV__) return Platform.OS === "web" ? "" : Constants.expoConfig.extra.apiUrl;
  const { extra, hostUri = "localhost" } = Constants.expoConfig ?? {};
  // Without API_URL, the backend is on the computer that serves the development bundle.
  return extra?.apiUrl ?? `http://${hostUri.split(":")[0]}:${DEVELOPMENT_PORT}`;
}

export const BACKEND_URL = backendAddress();

const api = create({ baseURL: BACKEND_URL, timeout: REQUEST_TIMEOUT_MS });

/** The backend's answer at `path`, held to `schema`. */
export async function getRecord(path, schema, params, signal) {
  const { data } = await api.get(path, { params, signal });
  return v.parse(schema, data);
}
