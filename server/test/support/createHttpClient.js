import { randomUUID } from "node:crypto";

import supertest from "supertest";

import { buildFeedStrike } from "./feedBuilders.js";

export const AUTHORIZATION = `Bearer ${"ab".repeat(32)}`;

/** Builds a Pro device whose one place lies under the default feed strike. */
export function buildRegistration({
  platform = "android",
  position = buildFeedStrike(),
} = {}) {
  const deviceId = randomUUID();
  const { lat, lon } = position;
  return {
    deviceId,
    platform,
    pushToken: `token-${deviceId}`,
    timeZone: "America/New_York",
    locale: "en-US",
    tier: "pro",
    alertsOn: true,
    allClearOn: true,
    places: [
      {
        id: randomUUID(),
        kind: "saved",
        name: "Marina",
        lat,
        lon,
        radiusValue: 10,
        unit: "km",
        alertsOn: true,
      },
    ],
  };
}

/** Calls the API of a server that listens on the loopback `port`. */
export default function createHttpClient(port) {
  const agent = supertest
    .agent(`http://127.0.0.1:${port}`)
    .set("authorization", AUTHORIZATION);

  async function getJson(path) {
    return (await agent.get(path).expect(200)).body;
  }

  return {
    agent,
    getJson,

    async registerDevice(options) {
      const registration = buildRegistration(options);
      await agent.post("/devices").send(registration).expect(201);
      return registration;
    },

    async getAlertKinds({ deviceId }) {
      const { alerts } = await getJson(`/devices/${deviceId}/alerts`);
      return alerts.map(({ kind }) => kind).reverse();
    },

    async getAlertState({ deviceId }) {
      return (await getJson(`/devices/${deviceId}`)).places[0].alertState;
    },

    async getFailingComponents() {
      return (await getJson("/health")).failingComponents;
    },
  };
}
