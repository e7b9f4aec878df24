import createApp from "./app.js";
import createServices from "./createServices.js";
import openDatabase from "./database/openDatabase.js";
import createFeedSource from "./feed/createFeedSource.js";
import openGazetteer from "./gazetteer/openGazetteer.js";
import startListener from "./http/startListener.js";
import createMetricsApp from "./metrics/createMetricsApp.js";
import { PLATFORMS } from "./outbox/createOutboxDispatcher.js";
import createPushSender from "./push/createPushSender.js";
import createRadarProxy from "./radar/createRadarProxy.js";
import createRadarSource from "./radar/createRadarSource.js";

const SYSTEM_CLOCK = { now: () => Date.now() };

/** Assembles the server. Each adapter that the caller omits is built from `config`. */
export default async function createServer({
  config,
  logger,
  clock = SYSTEM_CLOCK,
  feedSource = createFeedSource({ config: config.feed, clock, logger }),
  pushSender = createPushSender({ apns: config.apns, fcm: config.fcm, clock }),
  radarSource = config.radar.url &&
    createRadarSource({ url: config.radar.url }),
  gazetteer,
  ...appOptions
}) {
  const database = await openDatabase({
    path: config.databasePath,
    clock,
    logger,
  });
  const services = createServices({
    config,
    logger,
    clock,
    database,
    pushSender,
    gazetteer:
      gazetteer ??
      (await openGazetteer({ path: config.gazetteerPath, logger })),
    radarProxy: createRadarProxy({ source: radarSource, clock, logger }),
  });
  const { ingestTarget } = services;
  const app = createApp(services, appOptions);
  const jobs = [
    services.pruningJob,
    services.alertEngine,
    services.outboxDispatcher,
  ];
  let apiListener = null;
  let metricsListener = null;

  function logMissingPlatforms() {
    for (const platform of PLATFORMS) {
      if (pushSender.platforms.includes(platform)) continue;
      logger.warn(
        { platform },
        "No push credentials: devices of this platform get no alerts",
      );
    }
  }

  return {
    app,
    services,
    ingestTarget,

    /** Starts the listeners, the jobs and the feed. Resolves to the bound ports. */
    async start() {
      apiListener = await startListener(app, config);
      if (config.metrics.port !== null) {
        metricsListener = await startListener(
          createMetricsApp(services.metrics),
          config.metrics,
        );
      }
      jobs.forEach((job) => job.start());
      await feedSource.start(ingestTarget);

      const ports = {
        port: apiListener.port,
        metricsPort: metricsListener?.port,
      };
      logMissingPlatforms();
      logger.info({ host: config.host, ...ports }, "Server listening");
      return ports;
    },

    /** Finishes the requests and writes in progress, then releases every resource. */
    async stop() {
      try {
        await Promise.all([
          apiListener?.close(),
          metricsListener?.close(),
          feedSource.stop(),
        ]);
        for (const job of jobs) await job.stop();
      } finally {
        await pushSender.close();
        await services.gazetteer.close();
        await database.close();
      }
      logger.info("Server stopped");
    },
  };
}
