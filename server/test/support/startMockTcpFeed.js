import { once } from "node:events";
import { createServer } from "node:net";

import startLoopbackServer from "./startLoopbackServer.js";

/** Starts a UALF stream whose sockets the test writes to. */
export default async function startMockTcpFeed() {
  const server = createServer({ noDelay: true });
  const { port, sockets } = await startLoopbackServer(server);

  return {
    url: `tcp://127.0.0.1:${port}`,
    format: "ualf",

    async waitForConnection(connectionIndex = 0) {
      while (!sockets[connectionIndex]) await once(server, "connection");
      return sockets[connectionIndex];
    },
  };
}
