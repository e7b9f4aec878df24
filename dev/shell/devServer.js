import axios from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { SECOND_MS } from "~/lib/time/durations";

const DEV_SERVER_PORT = 4000;
const WORLD_BBOX = "-180,-90,180,90";

/** Returns the host that serves the bundle, which also runs the dev server. */
function getMetroHostname() {
  return Platform.OS === "web"
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(":")[0];
}

export const API_URL =
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${getMetroHostname()}:${DEV_SERVER_PORT}`;

// Not the app's client, so the panel keeps working while the app is offline.
const devClient = axios.create({ baseURL: API_URL, timeout: 10 * SECOND_MS });

export async function injectStrike(strike) {
  await devClient.post("/dev/strikes", { strikes: [strike] });
}

/** Resolves to the number of strikes that the storm has produced so far. */
export async function startStorm({ lat, lon }) {
  const { data } = await devClient.post("/dev/storms", { lat, lon });
  return data.strikeCount;
}

export async function fetchIsFeedInterrupted() {
  const { data } = await devClient.get("/dev/feed");
  return data.isInterrupted;
}

export async function setFeedInterrupted(isInterrupted) {
  await devClient.put("/dev/feed", { isInterrupted });
}

/** Resolves to the pushes sent to `token`, newest first. */
export async function fetchPushes(token) {
  const { data } = await devClient.get("/dev/pushes", { params: { token } });
  return data.pushes.reverse();
}

export async function fetchLatestStrike() {
  const params = { bbox: WORLD_BBOX };
  const { data } = await devClient.get("/strikes", { params });
  if (data.strikes.length === 0) {
    throw new Error("The feed has no strike from the last hour.");
  }
  return data.strikes.reduce((latest, strike) =>
    strike.time > latest.time ? strike : latest,
  );
}

export function describeError(error) {
  if (!axios.isAxiosError(error)) return error.message;
  return error.response?.data.detail ?? `No response from ${API_URL}.`;
}
