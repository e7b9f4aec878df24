import { once } from "node:events";

import { onTestFinished } from "vitest";

/**
 * Makes a TCP, HTTP or HTTP/2 `server` listen on a free loopback port until the
 * current test ends. Returns the port and every socket accepted so far.
 */
export default async function startLoopbackServer(server) {
  const sockets = [];
  server.on("connection", (socket) => {
    sockets.push(socket);
    // A client that resets its connection is part of several tests.
    socket.on("error", () => {});
  });
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { port: server.address().port, sockets };
}
