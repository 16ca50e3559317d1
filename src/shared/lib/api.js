import { create } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { REQUEST_TIMEOUT_MS } from "../../../contract/limits";

const DEVELOPMENT_PORT = 8080;

function backendAddress() {
  if (Platform.OS === "web" && !__DEV__) return "";
  const { extra, hostUri = "localhost" } = Constants.expoConfig ?? {};
  // Without API_URL, the backend is on the computer that serves the development bundle.
  return extra?.apiUrl ?? `http://${hostUri.split(":")[0]}:${DEVELOPMENT_PORT}`;
}

export const api = create({ baseURL: backendAddress(), timeout: REQUEST_TIMEOUT_MS });
