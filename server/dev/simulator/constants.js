/** Downtown Tampa, where the browser preview places its user. */
export const TAMPA = { lat: 27.95, lon: -82.46 };
export const TAMPA_TIME_ZONE = "America/New_York";

export const SIMULATED_SOURCE = "simulated";
