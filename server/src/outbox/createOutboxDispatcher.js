import { setTimeout } from "node:timers/promises";
import createJob from "../jobs/createJob.js";
import { MINUTE_MS, SECOND_MS } from "../time/durations.js";

export const PLATFORMS = ["ios", "android"];

const MAX_SENDS_PER_PLATFORM = 200;
// Bounds the time for which one run blocks the event loop.
const MAX_SEND_STARTS_PER_RUN = 10;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 3 * SECOND_MS;

function getRetryDelayMs(attemptCount, retryAfterMs = 0) {
  const backoffMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** attemptCount,
    MAX_RETRY_DELAY_MS,
  );
  return Math.ceil(Math.max(backoffMs, retryAfterMs));
}

/**
 * Creates the job that drains the outbox. Each platform has its own concurrency
 * limit, so one gateway's outage does not delay the other. A row is deleted only
 * after the gateway has answered, so a crash repeats a push instead of losing it.
 */
export default function createOutboxDispatcher({
  database,
  outboxRepository,
  pushService,
  metrics,
  clock,
  logger,
}) {
  // A send stays here until its result is stored, so a place has one at a time.
  const sendsByPlaceKey = new Map();
  const job = createJob({
    name: "Push dispatch",
    intervalMs: SECOND_MS,
    logger,
    run: dispatchPushes,
  });

  function getSends() {
    return [...sendsByPlaceKey.values()];
  }

  async function completeSend(send) {
    try {
      send.result = await pushService.sendQueuedPush(send.push);
    } catch (error) {
      logger.error({ err: error }, "Push could not be built or sent");
      send.result = { status: "retry" };
    }
    metrics.pushResults.inc({
      platform: send.push.platform,
      result: send.result.status,
    });
    job.requestRun();
  }

  function startSend(placeKey) {
    const send = { push: outboxRepository.getPush(placeKey), result: null };
    sendsByPlaceKey.set(placeKey, send);
    send.completion = completeSend(send);
  }

  function startDueSends(platform) {
    const activeCount = getSends().filter(
      ({ push }) => push.platform === platform,
    ).length;
    const startCount = Math.min(
      MAX_SENDS_PER_PLATFORM - activeCount,
      MAX_SEND_STARTS_PER_RUN,
    );
    if (startCount <= 0) return;
    const placeKeys = outboxRepository
      .findDuePlaceKeys(platform, clock.now(), activeCount + startCount)
      .filter((placeKey) => !sendsByPlaceKey.has(placeKey))
      .slice(0, startCount);
    placeKeys.forEach(startSend);
    if (placeKeys.length === startCount) job.requestRun();
  }

  function saveResult({ push, result }) {
    pushService.saveTokenStatus(push.token, result.status);
    if (result.status === "retry") {
      const delayMs = getRetryDelayMs(push.attemptCount, result.retryAfterMs);
      outboxRepository.scheduleRetry(push.eventId, clock.now() + delayMs);
    } else {
      outboxRepository.deletePush(push.eventId);
    }
  }

  function saveResults() {
    const completedSends = getSends().filter(({ result }) => result !== null);
    if (completedSends.length === 0) return;
    database.runTransaction(() => completedSends.forEach(saveResult));
    completedSends.forEach(({ push }) => sendsByPlaceKey.delete(push.placeKey));
  }

  function dispatchPushes() {
    saveResults();
    PLATFORMS.forEach(startDueSends);
  }

  function waitForSends() {
    return Promise.all(getSends().map(({ completion }) => completion));
  }

  return {
    ...job,

    /** Resolves when every push that is due has had an attempt. */
    async drain() {
      do {
        await waitForSends();
        await job.requestRun();
      } while (getSends().some(({ result }) => result === null));
    },

    async stop() {
      await job.stop();
      await Promise.race([
        waitForSends(),
        setTimeout(SHUTDOWN_TIMEOUT_MS, null, { ref: false }),
      ]);
      saveResults();
    },
  };
}
