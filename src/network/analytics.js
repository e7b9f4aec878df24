import { client } from "./client";

/** @param {import("./schema").components["schemas"]["AnalyticsEvent"]["name"]} name */
export async function sendAnalyticsEvent(name) {
  await client.post("/analytics-events", { name });
}
