import { once } from "node:events";
import { connect } from "node:net";
import { addAbortSignal } from "node:stream";
import { urlToHttpOptions } from "node:url";

import createStreamIngester from "./createStreamIngester.js";
import FeedError from "./FeedError.js";
import { MAX_LINE_LENGTH } from "./limits.js";
import waitUnlessAborted from "./waitUnlessAborted.js";

/** Yields the complete lines of each read. A read can end inside a record. */
async function* readLineBatches(socket) {
  let partialLine = "";
  for await (const chunk of socket) {
    const lines = (partialLine + chunk).split("\n");
    partialLine = lines.pop();
    if (lines.length > 0) yield lines;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new FeedError(`Feed line exceeds ${MAX_LINE_LENGTH} characters`);
    }
  }
}

function openSocket({ url, idleTimeoutMs }, signal) {
  const { hostname, port } = urlToHttpOptions(new URL(url));
  const socket = connect({ host: hostname, port }).setEncoding("utf8");
  socket.setTimeout(idleTimeoutMs, () =>
    socket.destroy(new FeedError(`Feed sent no data for ${idleTimeoutMs} ms`)),
  );
  return addAbortSignal(signal, socket);
}

async function ingestConnection(context) {
  const socket = openSocket(context.config, context.signal);
  await once(socket, "connect");
  const ingester = createStreamIngester(context);
  for await (const lines of readLineBatches(socket)) {
    await ingester.ingestLines(lines);
  }
  throw new FeedError("Feed closed the connection");
}

/**
 * Reads a UALF stream until `context.signal` aborts. Connection attempts are
 * `pollIntervalMs` apart, so a long-lived connection is replaced immediately.
 */
export default async function runTcpFeed(context) {
  const { config, ingestTarget, signal } = context;

  while (!signal.aborted) {
    const reconnectDelay = waitUnlessAborted(config.pollIntervalMs, signal);
    try {
      await ingestConnection(context);
    } catch (error) {
      if (!signal.aborted) ingestTarget.recordFeedError(error);
    }
    await reconnectDelay;
  }
}
