/** A feed whose coverage the test controls. It starts connected. */
export function createStubFeed({ clock, latencyMs }) {
  let ingestTarget;
  let coveredSinceMs = clock.now() - latencyMs;

  function extendCoverage() {
    if (coveredSinceMs === null) return;
    ingestTarget.addCoverage(coveredSinceMs, clock.now() - latencyMs);
  }

  return {
    extendCoverage,
    stop() {},

    start(target) {
      ingestTarget = target;
      extendCoverage();
    },

    disconnect() {
      coveredSinceMs = null;
    },

    /** Resumes coverage from `sinceMs`; an earlier time fills the gap. */
    reconnect({ sinceMs = clock.now() - latencyMs } = {}) {
      coveredSinceMs = sinceMs;
      extendCoverage();
    },
  };
}

/** A push sender that records each attempt, with the time at which it started. */
export function createStubPushSender({ clock, platforms }) {
  const attempts = [];
  const sentMessages = [];
  let getResult = () => ({ status: "sent" });

  return {
    platforms,
    attempts,
    sentMessages,
    getSentKinds: () => sentMessages.map(({ kind }) => kind),
    close() {},

    /** Sets the gateway's answer: a result, a promise of one, or a function of the message. */
    respondWith(result) {
      getResult = typeof result === "function" ? result : () => result;
    },

    async sendPush(message) {
      const attempt = { ...message, attemptedAtMs: clock.now() };
      attempts.push(attempt);
      const result = await getResult(message);
      if (result.status === "sent") sentMessages.push(attempt);
      return result;
    },
  };
}

export function createStubGazetteer() {
  return {
    geocode: () => [],
    reverse: () => ({ street: "Bayshore Boulevard", locality: "Tampa" }),
    getAttributions: () => ["GeoNames"],
    getStatus: () => "ready",
    close() {},
  };
}
