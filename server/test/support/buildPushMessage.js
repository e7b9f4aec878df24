export default function buildPushMessage(overrides) {
  return {
    token: "device-token",
    title: "Lightning 8.0 km from Marina",
    body: "NE at 3:41 PM, near Harney Road.",
    placeId: "place-1",
    kind: "strike",
    expiresAtMs: Date.now() + 15 * 60_000,
    ...overrides,
  };
}
