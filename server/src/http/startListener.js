import { once } from "node:events";
import { createServer } from "node:http";
import { SECOND_MS } from "../time/durations.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// Longer than the app's poll interval and than the 60 s idle timeout of common proxies.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Serves `app`, and resolves to `{ port, close }`. `close` lets requests in flight finish. */
export default async function startListener(app, { host, port }) {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  await once(server.listen(port, host), "listening");

  return {
    port: server.address().port,

    async close() {
      // A connection that is busy at this point stays open after its response.
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const deadlineTimer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
