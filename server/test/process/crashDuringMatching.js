// A server entry point that kills itself inside the transaction of the alert
// numbered CRASH_AT_ALERT. A signal from outside could not be timed that exactly.
import pino from "pino";

import loadConfig from "../../src/config.js";
import createServer from "../../src/createServer.js";

const server = await createServer({
  config: loadConfig(process.env),
  logger: pino(),
});
const { alertLog } = server.services;
const { recordStrikeAlert } = alertLog;
let alertCount = 0;

alertLog.recordStrikeAlert = (...parameters) => {
  recordStrikeAlert(...parameters);
  alertCount += 1;
  if (alertCount === Number(process.env.CRASH_AT_ALERT)) {
    process.kill(process.pid, "SIGKILL");
  }
};

await server.start();
