import express from "express";
import { collectDefaultMetrics } from "prom-client";

/** Serves `/metrics` for Prometheus, apart from the public API. */
export default function createMetricsApp({ registry }) {
  collectDefaultMetrics({ register: registry });
  return express().get("/metrics", async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
