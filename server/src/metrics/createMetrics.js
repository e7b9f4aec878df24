import { Counter, Gauge, Histogram, Registry } from "prom-client";
import { SECOND_MS } from "../time/durations.js";

export default function createMetrics({ coverage, outboxRepository, clock }) {
  const registry = new Registry();
  const createMetric = (Metric, name, options) =>
    new Metric({ name: `nearbolt_${name}`, registers: [registry], ...options });

  return {
    registry,
    feedLag: createMetric(Gauge, "feed_lag_seconds", {
      help: "Age of the end of the feed's coverage; +Inf without coverage",
      collect() {
        const endMs = coverage.getLatestInterval()?.endMs ?? -Infinity;
        this.set((clock.now() - endMs) / SECOND_MS);
      },
    }),
    feedErrors: createMetric(Counter, "feed_errors_total", {
      help: "Failed feed polls and connections",
    }),
    rejectedRecords: createMetric(Counter, "feed_rejected_records_total", {
      help: "Feed records that are invalid or dated in the future",
    }),
    storedStrikes: createMetric(Counter, "strikes_stored_total", {
      help: "Strikes stored, without duplicates",
    }),
    outboxDepth: createMetric(Gauge, "outbox_depth", {
      help: "Pushes that are queued, in flight or awaiting a retry",
      collect() {
        this.set(outboxRepository.countPushes());
      },
    }),
    outboxWait: createMetric(Histogram, "outbox_wait_seconds", {
      help: "Time from queueing a push until the gateway accepts it",
      buckets: [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 60, 300],
    }),
    pushResults: createMetric(Counter, "push_results_total", {
      help: "Outcomes of attempts to send a queued push",
      labelNames: ["platform", "result"],
    }),
    alertLatency: createMetric(Histogram, "alert_latency_seconds", {
      help: "Time from the strike, or the end of the quiet period, until the gateway accepts the push",
      labelNames: ["kind"],
      buckets: [1, 5, 10, 20, 30, 60, 120, 300, 600, 1800],
    }),
    requestDuration: createMetric(Histogram, "http_request_duration_seconds", {
      help: "Duration of API requests",
      labelNames: ["method", "route", "status"],
      buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2],
    }),
  };
}
