import createApnsSender from "./createApnsSender.js";
import createFcmSender from "./createFcmSender.js";

const REQUEST_TIMEOUT_MS = 5000;

/**
 * @typedef {object} PushMessage
 * @property {"ios" | "android"} platform
 * @property {string} token
 * @property {string} title
 * @property {string} body
 * @property {string | null} placeId Null for a test push.
 * @property {"strike" | "allClear" | "test"} kind
 * @property {number} expiresAtMs
 */

/**
 * @typedef {object} PushResult
 * @property {"sent" | "retry" | "invalidToken" | "rejected"} status After
 *   `invalidToken` the token is useless; after `rejected` only the message is.
 * @property {string} [reason] Contains no token or credential.
 * @property {number} [retryAfterMs] The delay that the gateway asks for.
 */

/**
 * Creates the sender for each platform that has credentials. It throws if a
 * credential file is unusable. Retries and expiry are the caller's job.
 */
export default function createPushSender({
  apns,
  fcm,
  clock,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const senders = new Map();
  if (apns) {
    senders.set("ios", createApnsSender({ config: apns, timeoutMs }));
  }
  if (fcm) {
    senders.set("android", createFcmSender({ config: fcm, clock, timeoutMs }));
  }

  return {
    platforms: [...senders.keys()],

    /**
     * @param {PushMessage} message
     * @returns {Promise<PushResult>} Never rejects.
     */
    async sendPush(message) {
      const sender = senders.get(message.platform);
      if (!sender) {
        const reason = `No push credentials for platform ${message.platform}`;
        return { status: "rejected", reason };
      }
      try {
        return await sender.sendPush(message);
      } catch (error) {
        return { status: "retry", reason: error.message };
      }
    },

    close() {
      senders.get("ios")?.close();
    },
  };
}
