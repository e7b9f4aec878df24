import createAccessTokenCache from "./createAccessTokenCache.js";
import readServiceAccount from "./readServiceAccount.js";
import sendPostRequest from "./sendPostRequest.js";

// Must equal the id of the notification channel that the app creates.
const ANDROID_CHANNEL_ID = "lightning-alerts";
// FCM's quota resets every minute.
const QUOTA_RETRY_DELAY_MS = 60_000;
// 401 and 403 concern the server's credentials, so the message can still succeed.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

function buildFcmMessage(message, nowMs) {
  const { token, title, body, placeId, kind, expiresAtMs } = message;
  const tag = placeId ?? kind;
  const ttlS = Math.max(0, Math.round((expiresAtMs - nowMs) / 1000));
  return {
    token,
    notification: { title, body },
    // FCM accepts only strings as data values.
    data: placeId ? { placeId, kind, tag } : { kind, tag },
    android: {
      priority: "HIGH",
      ttl: `${ttlS}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag },
    },
  };
}

function getErrorCode(body) {
  const fcmError = body?.error?.details?.find((detail) => detail.errorCode);
  return fcmError?.errorCode ?? body?.error?.status ?? "UNSPECIFIED_ERROR";
}

function getRetryAfterMs({ status, headers }, nowMs) {
  // Retry-After is a number of seconds or an HTTP date.
  const value = headers["retry-after"];
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - nowMs;
  if (delayMs >= 0) return delayMs;
  return status === 429 ? QUOTA_RETRY_DELAY_MS : undefined;
}

function classifyResponse(response, nowMs) {
  const { status, body } = response;
  if (status === 200 && body) return { status: "sent" };

  const errorCode = getErrorCode(body);
  const reason = `FCM responded with HTTP ${status} ${errorCode}`;
  // No status alone proves an invalid token: a wrong project also gives 404.
  if (errorCode === "UNREGISTERED") return { status: "invalidToken", reason };
  if (errorCode === "SENDER_ID_MISMATCH") return { status: "rejected", reason };
  // A body that is not JSON comes from a proxy, not from FCM.
  if (!body || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    const retryAfterMs = getRetryAfterMs(response, nowMs);
    return { status: "retry", retryAfterMs, reason };
  }
  return { status: "rejected", reason };
}

/** Sends to Firebase Cloud Messaging through its HTTP v1 API. */
export default function createFcmSender({ config, clock, timeoutMs }) {
  const serviceAccount = readServiceAccount(config.serviceAccountFile);
  const tokenCache = createAccessTokenCache({
    serviceAccount,
    clock,
    timeoutMs,
  });
  const sendUrl = new URL(
    `/v1/projects/${serviceAccount.projectId}/messages:send`,
    config.url,
  );

  async function postMessage(message) {
    const accessToken = await tokenCache.getAccessToken();
    const response = await sendPostRequest(sendUrl, {
      headers: {
        authorization: `Bearer ${accessToken}`,
        "content-type": "application/json",
      },
      body: JSON.stringify({ message: buildFcmMessage(message, clock.now()) }),
      timeoutMs,
    });
    if (response.status === 401) tokenCache.invalidateAccessToken(accessToken);
    return response;
  }

  return {
    async sendPush(message) {
      let response = await postMessage(message);
      if (response.status === 401) response = await postMessage(message);
      return classifyResponse(response, clock.now());
    },
  };
}
