import buildPlaceMarkers from "~/lib/markers/buildPlaceMarkers";
import { buildPlace } from "~test/builders";

it("draws My Location as the user dot", () => {
  const places = [buildPlace({ kind: "myLocation" })];

  expect(buildPlaceMarkers({ places, isDark: true })).toMatchObject([
    { symbol: "user-dot" },
  ]);
});

it.each([
  ["pin-dark", true],
  ["pin-light", false],
])("draws a saved place as a titled %s", (symbol, isDark) => {
  const places = [buildPlace({ name: "Marina" })];

  expect(buildPlaceMarkers({ places, isDark })).toMatchObject([
    { symbol, title: "Marina" },
  ]);
});
