import { MINUTE_MS, SECOND_MS } from "../time/durations.js";
import {
  formatAllClearText,
  formatStrikeText,
  TEST_PUSH_TEXT,
} from "./pushText.js";

const PUSH_LIFETIME_MS = 15 * MINUTE_MS;

const TEST_RESULT_BY_STATUS = {
  sent: "sent",
  retry: "failed",
  invalidToken: "tokenRejected",
  rejected: "tokenRejected",
};

/** Turns queued and test pushes into gateway messages, and tracks what the gateways answer. */
export default function createPushService({
  database,
  deviceRepository,
  zoneService,
  streetContexts,
  pushSender,
  metrics,
  clock,
  logger,
}) {
  const failingPlatforms = new Set();

  function isConfigured(platform) {
    return pushSender.platforms.includes(platform);
  }

  // A gateway outage fails every send, so only its start is logged.
  function trackGateway(platform, { status, reason }) {
    const isOutageStart = status === "retry" && !failingPlatforms.has(platform);
    if (isOutageStart || status === "rejected") {
      logger.warn({ platform, status, reason }, "Push failed");
    }
    if (status === "retry") failingPlatforms.add(platform);
    else failingPlatforms.delete(platform);
  }

  async function sendMessage(message) {
    const result = await pushSender.sendPush(message);
    trackGateway(message.platform, result);
    return result;
  }

  function findDiscardStatus(push) {
    if (clock.now() >= push.queuedAtMs + PUSH_LIFETIME_MS) return "expired";
    if (!isConfigured(push.platform)) return "notConfigured";
    if (push.token === null) return "noToken";
    if (push.kind === "allClear" && zoneService.hasRecentStrike(push.placeKey))
      return "superseded";
    return null;
  }

  function formatText(push) {
    if (push.kind === "allClear") return formatAllClearText(push);
    const strikePosition = { lat: push.strikeLat, lon: push.strikeLon };
    return formatStrikeText(
      push,
      streetContexts.getStreetContext(strikePosition),
    );
  }

  /** Stores what `status` says about `token`, in the caller's transaction. */
  function saveTokenStatus(token, status) {
    if (status === "sent") deviceRepository.markTokenAccepted(token);
    if (status === "rejected" || status === "invalidToken")
      deviceRepository.markTokenRejected(token);
    if (status === "invalidToken")
      deviceRepository.clearToken(token, clock.now());
  }

  return {
    saveTokenStatus,

    /** Resolves to the sender's result, or to `{ status }` with the reason for not sending. */
    async sendQueuedPush(push) {
      const discardStatus = findDiscardStatus(push);
      if (discardStatus) return { status: discardStatus };

      const { platform, token, placeId, kind, queuedAtMs, occurredAtMs } = push;
      const expiresAtMs = queuedAtMs + PUSH_LIFETIME_MS;
      const result = await sendMessage({
        platform,
        token,
        placeId,
        kind,
        expiresAtMs,
        ...formatText(push),
      });
      if (result.status === "sent") {
        metrics.alertLatency.observe(
          { kind },
          (clock.now() - occurredAtMs) / SECOND_MS,
        );
        metrics.outboxWait.observe((clock.now() - queuedAtMs) / SECOND_MS);
      }
      return result;
    },

    /** Sends one push without retries, and resolves to the API's TestAlertResult value. */
    async sendTestPush({ platform, pushToken, isTokenRejected }) {
      if (!isConfigured(platform)) return "notConfigured";
      if (pushToken === null)
        return isTokenRejected ? "tokenRejected" : "noToken";
      const { status } = await sendMessage({
        platform,
        token: pushToken,
        placeId: null,
        kind: "test",
        expiresAtMs: clock.now() + PUSH_LIFETIME_MS,
        ...TEST_PUSH_TEXT,
      });
      database.runTransaction(() => saveTokenStatus(pushToken, status));
      return TEST_RESULT_BY_STATUS[status];
    },

    /** Returns the API's PushStatus of the device. */
    getPushStatus({ platform, pushToken, isTokenRejected }) {
      if (!isConfigured(platform)) return "notConfigured";
      if (isTokenRejected) return "tokenRejected";
      return pushToken === null ? "noToken" : "ready";
    },

    getGatewayStatus(platform) {
      if (!isConfigured(platform)) return "notConfigured";
      return failingPlatforms.has(platform) ? "failing" : "ok";
    },
  };
}
