import pino from "pino";

import createDevServer from "./createDevServer.js";
import openDevGazetteer from "./openDevGazetteer.js";

const logger = pino({ level: process.env.LOG_LEVEL || "warn" });
const server = await createDevServer({
  env: process.env,
  clock: { now: Date.now },
  logger,
  gazetteer: await openDevGazetteer({ logger }),
});
const { port } = await server.start();
console.log(
  `Nearbolt dev server at http://localhost:${port}, with ${server.description}`,
);

process.once("SIGINT", server.stop).once("SIGTERM", server.stop);
