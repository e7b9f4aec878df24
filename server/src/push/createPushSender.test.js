import { writeFileSync } from "node:fs";

import { describe, expect, it, onTestFinished } from "vitest";

import buildPushMessage from "../../test/support/buildPushMessage.js";
import startMockApns from "../../test/support/startMockApns.js";
import startMockFcm from "../../test/support/startMockFcm.js";
import createPushSender from "./createPushSender.js";

function createSender(options) {
  const sender = createPushSender({
    apns: null,
    fcm: null,
    clock: Date,
    ...options,
  });
  onTestFinished(() => sender.close());
  return sender;
}

describe("createPushSender", () => {
  it("lists the platforms that have credentials", async () => {
    const { config } = await startMockApns();

    expect(createSender({ apns: config }).platforms).toEqual(["ios"]);
  });

  it("rejects a message for a platform without credentials", async () => {
    const result = await createSender().sendPush(
      buildPushMessage({ platform: "ios" }),
    );

    expect(result).toEqual({
      status: "rejected",
      reason: "No push credentials for platform ios",
    });
  });

  it("resolves with a retry when the gateway does not respond", async () => {
    const gateway = await startMockFcm();
    gateway.setHandler(() => {});
    const sender = createSender({ fcm: gateway.config, timeoutMs: 100 });

    const result = await sender.sendPush(
      buildPushMessage({ platform: "android" }),
    );

    expect(result).toEqual({
      status: "retry",
      reason: expect.stringContaining("TimeoutError"),
    });
  });

  it.each([
    ["secret key text", /is not valid JSON$/],
    [
      '{"project_id": "p", "private_key": "k"}',
      /lacks client_email, token_uri$/,
    ],
  ])(
    "throws for a service account file with %j",
    async (content, expectedMessage) => {
      const { config } = await startMockFcm();
      writeFileSync(config.serviceAccountFile, content);

      expect(() => createSender({ fcm: config })).toThrow(expectedMessage);
    },
  );

  it("throws for an APNs key file without a key", async () => {
    const { config } = await startMockApns();
    writeFileSync(config.keyFile, "not a key");

    expect(() => createSender({ apns: config })).toThrow(
      "Failed to generate token",
    );
  });
});
