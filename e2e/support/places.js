export const MARINA = {
  id: "7b0f3f0e-6f0a-4b57-9d58-0d6f6f1c2a01",
  kind: "saved",
  name: "Marina",
  lat: 27.77,
  lon: -82.64,
  radiusValue: 6,
  unit: "mi",
  alertsOn: true,
  lastLocationAt: null,
};

/** Inside the simulated feed's coverage, and far from its storms. */
export const DENVER = { lat: 39.74, lon: -104.99 };
/** Outside the simulated feed's coverage. */
export const PARIS = { lat: 48.86, lon: 2.35 };
export const LONGEST_NAME = "Hillsborough County Youth Soccer Complex";
