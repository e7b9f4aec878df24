import { buildPlace } from "~test/builders";

import getAlertBlocker from "./getAlertBlocker";
import getAlertChecks from "./getAlertChecks";
import summarizeAlerts from "./summarizeAlerts";

const MY_LOCATION = buildPlace({ kind: "myLocation" });
const UNLOCATED = { ...MY_LOCATION, lat: null, lon: null };
const MARINA = buildPlace();
const HOME = buildPlace({ name: "Home" });

function buildConditions({
  places = [MY_LOCATION, MARINA],
  pushStatus = "ready",
  isCovered = true,
  ...overrides
} = {}) {
  return {
    places,
    alertsOn: true,
    maxSavedPlaces: 1,
    dataStatus: "live",
    locationPermission: "granted",
    isLocationPrecise: true,
    isLocationOutdated: false,
    notificationPermission: "granted",
    isRegistered: true,
    hasRegistrationFailed: false,
    acceptedPlaces: places,
    deviceStatus: {
      pushStatus,
      places: places.map((place) => ({ ...place, proximity: { isCovered } })),
    },
    ...overrides,
  };
}

describe("getAlertBlocker", () => {
  it("returns null for a place that the server has confirmed", () => {
    expect(getAlertBlocker(MARINA, buildConditions())).toBeNull();
  });

  it.each([
    ["overLimit", { places: [MY_LOCATION, MARINA, HOME] }],
    ["placeOff", { places: [{ ...MARINA, alertsOn: false }] }],
    ["allOff", { alertsOn: false }],
    ["noPosition", { places: [UNLOCATED] }],
    ["locationBlocked", { places: [UNLOCATED], locationPermission: "blocked" }],
    ["notificationsBlocked", { notificationPermission: "blocked" }],
    ["notificationsUndetermined", { notificationPermission: "undetermined" }],
    ["registering", { acceptedPlaces: [], deviceStatus: null }],
    ["registrationFailed", { acceptedPlaces: [], hasRegistrationFailed: true }],
    ["noToken", { pushStatus: "noToken" }],
    ["tokenRejected", { pushStatus: "tokenRejected" }],
    ["notConfigured", { pushStatus: "notConfigured" }],
    ["uncovered", { isCovered: false }],
  ])("returns %s for the last place", (expectedReason, overrides) => {
    const conditions = buildConditions(overrides);

    const blocker = getAlertBlocker(conditions.places.at(-1), conditions);

    expect(blocker.reason).toBe(expectedReason);
  });

  it("blocks a place whose edit the server has not accepted", () => {
    const edited = { ...MARINA, radiusValue: 20 };
    const conditions = buildConditions({
      places: [edited],
      acceptedPlaces: [MARINA],
    });

    expect(getAlertBlocker(edited, conditions).reason).toBe("registering");
  });

  it("blocks a place that is still over the limit on the server", () => {
    const conditions = buildConditions({
      places: [HOME],
      acceptedPlaces: [MARINA, HOME],
    });

    expect(getAlertBlocker(HOME, conditions).reason).toBe("registering");
  });
});

describe("summarizeAlerts", () => {
  it("counts a place over the limit as neither active nor a fault", () => {
    const conditions = buildConditions({ places: [UNLOCATED, MARINA, HOME] });

    expect(summarizeAlerts(conditions)).toMatchObject({
      activeCount: 1,
      faults: [{ reason: "noPosition" }],
    });
  });
});

describe("getAlertChecks", () => {
  function getFaults(overrides) {
    return getAlertChecks(buildConditions(overrides)).filter(
      ({ severity }) => severity === "fault",
    );
  }

  it("does not repeat a blocked permission as a delivery fault", () => {
    expect(
      getFaults({ notificationPermission: "blocked", pushStatus: "noToken" }),
    ).toMatchObject([{ name: "permission" }]);
  });

  it("reports a revoked location permission while the position is recent", () => {
    expect(getFaults({ locationPermission: "blocked" })).toMatchObject([
      { name: "location", reason: "locationBlocked" },
    ]);
  });

  it("ignores the location while My Location is off", () => {
    const places = [{ ...UNLOCATED, alertsOn: false }, MARINA];

    expect(getFaults({ places })).toEqual([]);
  });

  it("ignores the coverage of places that are off", () => {
    expect(getFaults({ alertsOn: false, isCovered: false })).toEqual([]);
  });
});
