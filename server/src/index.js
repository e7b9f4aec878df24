import pino from "pino";
import loadConfig, { ConfigError } from "./config.js";
import createServer from "./createServer.js";

const logger = pino();

function exitWithError(error) {
  if (error instanceof ConfigError)
    console.error(`Invalid configuration:\n${error.message}`);
  else logger.fatal({ err: error }, "Server failed");
  process.exit(1);
}

function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.once("SIGTERM", resolve);
    process.once("SIGINT", resolve);
  });
}

async function runServer() {
  const config = loadConfig(process.env);
  logger.level = config.logLevel;
  const shutdownSignal = waitForShutdownSignal();
  const server = await createServer({ config, logger });
  await server.start();
  await shutdownSignal;
  await server.stop();
}

runServer().catch(exitWithError);
