import getAlertBlocker from "./getAlertBlocker";

/**
 * Counts the places that alert, and lists the faults of those that should.
 *
 * @param {import("./getAlertBlocker").AlertConditions} conditions
 */
export default function summarizeAlerts(conditions) {
  const blockers = conditions.places.map((place) =>
    getAlertBlocker(place, conditions),
  );
  return {
    activeCount: blockers.filter((blocker) => blocker === null).length,
    faults: blockers.filter((blocker) => blocker?.severity === "fault"),
    isPending: blockers.some((blocker) => blocker?.severity === "pending"),
  };
}
