import { readFileSync } from "node:fs";

import apn from "@parse/node-apn";

const HTTPS_PORT = 443;
const IMMEDIATE_PRIORITY = 10;
// 403 concerns the server's credentials, so the message itself can still succeed.
const RETRYABLE_CLIENT_STATUSES = [403, 408, 429];

function buildNotification(message, topic) {
  const { title, body, placeId, kind, expiresAtMs } = message;
  const collapseId = placeId ?? kind;
  return new apn.Notification({
    topic,
    pushType: "alert",
    priority: IMMEDIATE_PRIORITY,
    expiry: Math.floor(expiresAtMs / 1000),
    collapseId,
    threadId: collapseId,
    alert: { title, body },
    sound: "default",
    interruptionLevel: "time-sensitive",
    // expo-notifications reads a notification's data from the `body` key only.
    payload: { body: placeId ? { placeId, kind } : { kind } },
  });
}

function classifyResponse({ status, response, error }) {
  const reason = `APNs responded with HTTP ${status} ${response?.reason ?? error?.message}`;
  // 400 BadDeviceToken is not proof of an invalid token: a wrong APNS_URL
  // causes it for every device.
  if (status === 410) return { status: "invalidToken", reason };
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return { status: "retry", reason };
  }
  return { status: "rejected", reason };
}

function openConnection(providerOptions) {
  const socketController = new AbortController();
  const provider = new apn.Provider({
    ...providerOptions,
    signal: socketController.signal,
  });
  return {
    provider,
    // `shutdown` alone waits for the peer, so a dead socket would stay open.
    destroy() {
      provider.shutdown();
      socketController.abort();
    },
  };
}

/** Sends to the Apple Push Notification service over one HTTP/2 connection. */
export default function createApnsSender({ config, timeoutMs }) {
  const { keyFile, keyId, teamId, topic } = config;
  const { hostname, port } = new URL(config.url);
  const providerOptions = {
    token: { key: readFileSync(keyFile), keyId, teamId },
    address: hostname,
    port: Number(port || HTTPS_PORT),
    requestTimeout: timeoutMs,
    // The library's own retries have no delay between them.
    connectionRetryLimit: 0,
  };
  let connection = openConnection(providerOptions);
  let isClosed = false;

  // A provider keeps using a connection that has stopped responding until the
  // operating system closes it, which can take longer than an alert lives.
  function replaceConnection(failedConnection) {
    if (isClosed || connection !== failedConnection) return;
    connection = openConnection(providerOptions);
    // Its other requests may still succeed.
    setTimeout(failedConnection.destroy, timeoutMs).unref();
  }

  return {
    async sendPush(message) {
      const currentConnection = connection;
      const { failed } = await currentConnection.provider.send(
        buildNotification(message, topic),
        encodeURIComponent(message.token),
      );
      const [failure] = failed;
      if (!failure) return { status: "sent" };
      if (Number.isInteger(failure.status)) return classifyResponse(failure);

      replaceConnection(currentConnection);
      const error = failure.error ?? failure;
      return {
        status: "retry",
        reason: `APNs request failed: ${error.message}`,
      };
    },

    close() {
      isClosed = true;
      connection.destroy();
    },
  };
}
