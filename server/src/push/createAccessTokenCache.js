import { SignJWT } from "jose";

import sendPostRequest from "./sendPostRequest.js";

const GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const TOKEN_LIFETIME_S = 3600;
const RENEWAL_MARGIN_S = 60;

function signAssertion({ clientEmail, tokenUrl, privateKey }, nowMs) {
  const nowS = Math.floor(nowMs / 1000);
  return new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt(nowS)
    .setExpirationTime(nowS + TOKEN_LIFETIME_S)
    .sign(privateKey);
}

/**
 * Exchanges a service account's key for OAuth 2.0 access tokens. Concurrent
 * callers share one exchange.
 */
export default function createAccessTokenCache({
  serviceAccount,
  clock,
  timeoutMs,
}) {
  let accessToken = null;
  let renewAtMs = 0;
  let pendingRenewal = null;

  async function renewAccessToken() {
    const nowMs = clock.now();
    const assertion = await signAssertion(serviceAccount, nowMs);
    const form = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const { status, body } = await sendPostRequest(serviceAccount.tokenUrl, {
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: form.toString(),
      timeoutMs,
    });
    if (!body?.access_token) {
      throw new Error(
        `FCM token endpoint responded with HTTP ${status} and no access_token`,
      );
    }
    const lifetimeS = body.expires_in ?? TOKEN_LIFETIME_S;
    accessToken = body.access_token;
    renewAtMs = nowMs + (lifetimeS - RENEWAL_MARGIN_S) * 1000;
    return accessToken;
  }

  return {
    async getAccessToken() {
      if (clock.now() < renewAtMs) return accessToken;
      pendingRenewal ??= renewAccessToken().finally(() => {
        pendingRenewal = null;
      });
      return pendingRenewal;
    },

    /** Discards `refusedToken`, unless it has been replaced already. */
    invalidateAccessToken(refusedToken) {
      if (accessToken === refusedToken) renewAtMs = 0;
    },
  };
}
