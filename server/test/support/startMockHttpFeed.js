import { createServer } from "node:http";

import formatFeed from "./formatFeed.js";
import startLoopbackServer from "./startLoopbackServer.js";

/** Starts a feed that serves the published strikes of the requested period. */
export default async function startMockHttpFeed({ format = "ualf" } = {}) {
  const strikes = [];
  const requests = [];

  function sendStrikes(response, { startMs, endMs }) {
    const isInRange = ({ timeMs }) => timeMs >= startMs && timeMs <= endMs;
    response.end(formatFeed(format, strikes.filter(isInRange)));
  }
  let handler = sendStrikes;

  const server = createServer(({ url, headers }, response) => {
    const { searchParams } = new URL(url, "http://localhost");
    const startMs = Date.parse(searchParams.get("start"));
    const endMs = Date.parse(searchParams.get("end"));
    requests.push({ url, headers, startMs, endMs });
    handler(response, requests.at(-1));
  });
  const { port } = await startLoopbackServer(server);

  return {
    url: `http://127.0.0.1:${port}/strikes?start={start}&end={end}`,
    format,
    requests,
    sendStrikes,

    publishStrikes(newStrikes) {
      strikes.push(...newStrikes);
    },

    /** Replaces `sendStrikes` with another `(response, request)` handler. */
    setHandler(newHandler) {
      handler = newHandler;
    },
  };
}
