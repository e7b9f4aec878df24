import { describe, expect, it, vi } from "vitest";
import {
  buildDevice,
  buildPlace,
  buildProDevice,
  buildStrike,
  getMinuteMs,
} from "../support/builders.js";
import createTestServer from "../support/createTestServer.js";

async function getAlertMessage({ device, place, strike }) {
  const devices = [buildDevice({ places: [buildPlace(place)], ...device })];
  const server = await createTestServer({ devices });
  await server.ingestStrikes([buildStrike(strike)]);
  return server.push.sentMessages[0];
}

describe("alert text", () => {
  it("names the distance, direction, place, time and street", async () => {
    expect(await getAlertMessage({})).toMatchObject({
      title: "Lightning 8.0 km NE of Marina",
      body: "Detected at 2:00 PM near Bayshore Boulevard, Tampa. If you hear thunder, go indoors.",
    });
  });

  it("says 8.0 mi for a strike 12.87 km from a place in miles", async () => {
    const { title } = await getAlertMessage({
      place: { radiusValue: 10, unit: "mi" },
      strike: { distanceKm: 12.87 },
    });

    expect(title).toBe("Lightning 8.0 mi NE of Marina");
  });

  it("names the locality of My Location's last upload", async () => {
    const { title } = await getAlertMessage({
      place: { kind: "myLocation", name: "My Location" },
    });

    expect(title).toBe("Lightning 8.0 km NE of My Location (Tampa)");
  });

  it.each([
    "東京の家",
    "بيت جدتي",
    `O'Neil's "<Dock>" & $1`,
    "⛳".repeat(20) + "🏠".repeat(20),
  ])("contains the name %s exactly as typed", async (name) => {
    const { title } = await getAlertMessage({ place: { name } });

    expect(title).toBe(`Lightning 8.0 km NE of ${name}`);
  });

  it.each([
    ["en-US-u-hc-h23", "America/New_York", "14:00"],
    ["en-GB-u-hc-h12", "Europe/London", "7:00 PM"],
    ["fi-FI", "Europe/Helsinki", "21:00"],
    ["ar-EG", "Asia/Kathmandu", "11:45 PM"],
    ["de-DE", "Asia/Dhaka", "00:00"],
  ])(
    "gives the time for %s in %s as %s",
    async (locale, timeZone, expectedTime) => {
      const { body } = await getAlertMessage({ device: { locale, timeZone } });

      expect(body).toContain(`at ${expectedTime} near`);
    },
  );

  it("gives a late strike's own time", async () => {
    const { body } = await getAlertMessage({
      strike: { timeMs: getMinuteMs(-20) },
    });

    expect(body).toContain("1:40 PM");
  });

  it("is sent without a street when the gazetteer fails", async () => {
    const server = await createTestServer({ devices: [buildDevice()] });
    vi.spyOn(server.gazetteer, "reverse").mockImplementation(() => {
      throw new Error("database disk image is malformed");
    });

    await server.ingestStrikes([buildStrike()]);

    expect(server.push.sentMessages).toMatchObject([
      { body: "Detected at 2:00 PM. If you hear thunder, go indoors." },
    ]);
  });
});

describe("all-clear text", () => {
  it("names the place, the radius and the period", async () => {
    const server = await createTestServer({ devices: [buildProDevice()] });
    await server.ingestStrikes([buildStrike()]);

    await server.advanceTime({ minutes: 30 });

    expect(server.push.sentMessages.at(-1)).toMatchObject({
      title: "All-clear for Marina",
      body: "No lightning detected within 10 km for 30 minutes (2:00 PM to 2:30 PM). If you hear thunder, stay indoors.",
    });
  });
});
