import createAlertEngine from "./alerts/createAlertEngine.js";
import createAlertLog from "./alerts/createAlertLog.js";
import createEventRepository from "./alerts/createEventRepository.js";
import createZoneRepository from "./alerts/createZoneRepository.js";
import createZoneService from "./alerts/createZoneService.js";
import createAnalyticsRepository from "./analytics/createAnalyticsRepository.js";
import createCoverageRepository from "./coverage/createCoverageRepository.js";
import createCoverageService from "./coverage/createCoverageService.js";
import createDeviceRepository from "./devices/createDeviceRepository.js";
import createDeviceService from "./devices/createDeviceService.js";
import createPlaceRepository from "./devices/createPlaceRepository.js";
import createHistoryService from "./history/createHistoryService.js";
import createIngestTarget from "./ingest/createIngestTarget.js";
import createMetrics from "./metrics/createMetrics.js";
import createOutboxDispatcher from "./outbox/createOutboxDispatcher.js";
import createOutboxRepository from "./outbox/createOutboxRepository.js";
import createPushService from "./outbox/createPushService.js";
import createProximityService from "./proximity/createProximityService.js";
import createStreetContextCache from "./proximity/createStreetContextCache.js";
import createPruningJob from "./retention/createPruningJob.js";
import createRecentStrikeIndex from "./strikes/createRecentStrikeIndex.js";
import createStrikeRepository from "./strikes/createStrikeRepository.js";
import createViewportService from "./strikes/createViewportService.js";

/**
 * Adds every repository, service and job to `dependencies`, which are
 * `{ config, logger, clock, database, gazetteer, pushSender, radarProxy }`.
 * Each factory picks what it needs from those created before it.
 */
export default function createServices(dependencies) {
  const { database } = dependencies;
  const services = {
    ...dependencies,
    analyticsRepository: createAnalyticsRepository(database),
    coverageRepository: createCoverageRepository(database),
    deviceRepository: createDeviceRepository(database),
    eventRepository: createEventRepository(database),
    outboxRepository: createOutboxRepository(database),
    placeRepository: createPlaceRepository(database),
    strikeRepository: createStrikeRepository(database),
    zoneRepository: createZoneRepository(database),
  };
  services.coverage = createCoverageService(services);
  services.metrics = createMetrics(services);
  services.recentStrikes = createRecentStrikeIndex(services);
  services.streetContexts = createStreetContextCache(services);
  services.viewportService = createViewportService(services);
  services.proximityService = createProximityService(services);
  services.historyService = createHistoryService(services);
  services.zoneService = createZoneService(services);
  services.alertLog = createAlertLog(services);
  services.pushService = createPushService(services);
  services.deviceService = createDeviceService(services);
  services.outboxDispatcher = createOutboxDispatcher(services);
  services.alertEngine = createAlertEngine(services);
  services.pruningJob = createPruningJob(services);
  services.ingestTarget = createIngestTarget(services);
  return services;
}
