import cors from "cors";
import { Router } from "express";

import createServer from "../src/createServer.js";
import createDevRouter from "./createDevRouter.js";
import createFakePushSender from "./createFakePushSender.js";
import createFeedInterrupter from "./createFeedInterrupter.js";
import selectFeedMode from "./selectFeedMode.js";

/** Assembles the real server with a fake push sender, CORS and the /dev routes. */
export default async function createDevServer({
  env,
  clock,
  logger,
  gazetteer,
}) {
  const { description, config, feedSource, radarSource, simulator } =
    await selectFeedMode({ env, clock, logger });
  // Filled below, because its routes need the server's services.
  const rootRouter = Router();
  const server = await createServer({
    config,
    clock,
    logger,
    gazetteer,
    feedSource,
    radarSource,
    pushSender: createFakePushSender({ clock }),
    extraMiddleware: [cors({ exposedHeaders: "*" }), rootRouter],
  });

  const { services } = server;
  const feedInterrupter = createFeedInterrupter({ feedSource, services });
  rootRouter.use(
    "/dev",
    createDevRouter({ services, simulator, feedInterrupter }),
  );

  // A local feed is stored before the listener opens, so the first response is complete.
  await feedSource.ingestUntilNow?.(server.ingestTarget);
  return { ...server, description };
}
