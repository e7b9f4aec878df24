import buildHighlightMarker from "~/lib/markers/buildHighlightMarker";
import buildStrikeMarkers from "~/lib/markers/buildStrikeMarkers";
import { buildStrike, NOW_MS } from "~test/builders";

it("lies under the pinned strike's own symbol", () => {
  const strike = buildStrike();
  const [strikeMarker] = buildStrikeMarkers({
    strikes: [strike],
    bbox: [-83, 27, -82, 29],
    widthDp: 390,
    style: "normal",
    nowMs: NOW_MS,
    pinnedIds: [strike.id],
  });

  const highlight = buildHighlightMarker(strike, { isDark: true });

  expect(highlight.zIndex).toBeLessThan(strikeMarker.zIndex);
});

it("carries its strike, so that a press on the halo selects it", () => {
  const strike = buildStrike();

  expect(buildHighlightMarker(strike, { isDark: false }).strike).toBe(strike);
});
