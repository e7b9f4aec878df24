import { once } from "node:events";
import { createServer } from "node:net";

import startLoopbackServer from "./startLoopbackServer.js";

/** Starts a UALF stream whose sockets the test writes to. */
export default async function startMockTcpFeed() {
  let handler = () => {};
  const server = createServer({ noDelay: true }, (socket) => handler(socket));
  const { port, sockets } = await startLoopbackServer(server);

  return {
    url: `tcp://127.0.0.1:${port}`,
    format: "ualf",

    /** Applies `newHandler` to the open connections and to every later one. */
    setHandler(newHandler) {
      handler = newHandler;
      sockets.filter((socket) => socket.writable).forEach(handler);
    },

    async waitForConnection(connectionIndex = 0) {
      while (!sockets[connectionIndex]) await once(server, "connection");
      return sockets[connectionIndex];
    },
  };
}
