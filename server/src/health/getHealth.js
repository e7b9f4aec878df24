const STATUS_BY_GAZETTEER_STATUS = {
  ready: "ok",
  building: "starting",
  failed: "failing",
};

function getAlertsStatus({ alertEngine, outboxDispatcher }) {
  const statuses = [alertEngine.getStatus(), outboxDispatcher.getStatus()];
  return statuses.includes("failing") ? "failing" : "ok";
}

/** Returns the API's Health. It is public, so the reasons for failures are only in the log. */
export default function getHealth(services) {
  const components = {
    feed: services.ingestTarget.getStatus(),
    database: services.database.getStatus(),
    alerts: getAlertsStatus(services),
    apns: services.pushService.getGatewayStatus("ios"),
    fcm: services.pushService.getGatewayStatus("android"),
    radar: services.radarProxy.getStatus(),
    gazetteer: STATUS_BY_GAZETTEER_STATUS[services.gazetteer.getStatus()],
  };
  const failingComponents = Object.keys(components).filter(
    (name) => components[name] === "failing",
  );
  return {
    status: failingComponents.length === 0 ? "ok" : "degraded",
    failingComponents,
    components,
    feed: services.coverage.getFeedStatus(),
  };
}
