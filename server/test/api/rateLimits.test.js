import { describe, expect, it } from "vitest";
import { buildDevice } from "../support/builders.js";
import createTestServer from "../support/createTestServer.js";

describe("the request limit", () => {
  const env = { RATE_LIMIT_PER_MIN: "1" };

  it("refuses with the limit and a Retry-After header", async () => {
    const server = await createTestServer({ env });
    await server.getJson("/time");

    const { body, headers } = await server.sendRequest("get", "/time");

    expect(body).toMatchObject({
      status: 429,
      detail: "At most 1 requests are allowed in 1 min",
    });
    expect(headers).toHaveProperty("retry-after");
  });

  it("has a separate budget for radar tiles", async () => {
    const server = await createTestServer({ env });
    await server.sendRequest("get", "/radar/0/0/0.png");

    const tileResponse = await server.sendRequest("get", "/radar/0/0/0.png");
    const timeResponse = await server.sendRequest("get", "/time");

    expect([tileResponse.status, timeResponse.status]).toEqual([429, 200]);
  });

  it.each([
    { trustProxy: "1", expectedStatus: 200 },
    { trustProxy: "0", expectedStatus: 429 },
  ])(
    "answers $expectedStatus to another forwarded address with TRUST_PROXY $trustProxy",
    async ({ trustProxy, expectedStatus }) => {
      const server = await createTestServer({
        env: { ...env, TRUST_PROXY: trustProxy },
      });
      await server
        .sendRequest("get", "/time")
        .set("X-Forwarded-For", "192.0.2.1");

      const { status } = await server
        .sendRequest("get", "/time")
        .set("X-Forwarded-For", "192.0.2.2");

      expect(status).toBe(expectedStatus);
    },
  );
});

describe("the registration limit", () => {
  const knownDevice = buildDevice();

  it.each([
    [429, "a new device", buildDevice()],
    [200, "a known device", knownDevice],
  ])("once reached answers %i to %s", async (expectedStatus, _name, device) => {
    const server = await createTestServer({
      devices: [knownDevice],
      env: { REGISTRATION_LIMIT_PER_HOUR: "1" },
    });

    const { status } = await server
      .sendRequest("post", "/devices")
      .send(device);

    expect(status).toBe(expectedStatus);
  });
});
