import { client } from "./client";

/** Returns server time minus phone time, at the midpoint of the request. */
export async function fetchClockOffsetMs(signal) {
  const sentAtMs = Date.now();
  const { data } = await client.get("/time", { signal });
  return Math.round(Date.parse(data.time) - (sentAtMs + Date.now()) / 2);
}
