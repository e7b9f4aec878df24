import { fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import MapView, { Circle, Marker, Polyline, UrlTile } from "react-native-maps";
import { ThemeProvider } from "react-native-paper";

import SYMBOLS from "~/assets/symbols";
import buildStrikeMarkers from "~/lib/markers/buildStrikeMarkers";
import GoogleMap from "~/services/map/GoogleMap";
import { DARK_THEME } from "~/theme";
import { buildStrike, NOW_MS, TAMPA } from "~test/builders";

const REGION = { ...TAMPA, latDelta: 1, lonDelta: 1 };
const COORDINATE = { latitude: TAMPA.lat, longitude: TAMPA.lon };

function TestMap(props) {
  return (
    <ThemeProvider theme={DARK_THEME}>
      <GoogleMap initialRegion={REGION} {...props} />
    </ThemeProvider>
  );
}

function fireMapEvent(name, nativeEvent) {
  fireEvent(screen.getByTestId("map"), name, { nativeEvent });
}

function renderReadyMap(props) {
  render(<TestMap {...props} />);
  fireMapEvent("mapReady");
}

const getProps = (Component) => screen.UNSAFE_getByType(Component).props;

afterEach(() => jest.restoreAllMocks());

describe("layers", () => {
  it("styles the base map from the theme", () => {
    renderReadyMap();

    expect(getProps(MapView).customMapStyle).toContainEqual({
      featureType: "water",
      elementType: "geometry",
      stylers: [{ color: DARK_THEME.map.water }],
    });
  });

  it("passes a marker's image in only the prop of its platform", () => {
    const source = SYMBOLS["dot-age0"].image;

    renderReadyMap({ markers: [{ key: "a", ...TAMPA, symbol: "dot-age0" }] });

    const { icon, image } = getProps(Marker);
    expect({ icon, image }).toEqual(
      { ios: { icon: source }, android: { image: source } }[Platform.OS],
    );
  });

  it("centres an untracked marker on its position", () => {
    renderReadyMap({ markers: [{ key: "a", ...TAMPA, symbol: "dot-age0" }] });

    expect(screen.getByTestId("marker-dot-age0").props).toMatchObject({
      coordinate: COORDINATE,
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });

  it("converts a circle to the units of its platform", () => {
    renderReadyMap({ circles: [{ key: "a", ...TAMPA, radiusKm: 16 }] });

    expect(getProps(Circle)).toMatchObject({
      radius: 16_000,
      strokeWidth: { ios: 1.5, android: 1.5 * PixelRatio.get() }[Platform.OS],
    });
  });

  it("unmounts the line when it becomes null", () => {
    renderReadyMap({ line: [TAMPA, buildStrike()] });
    expect(getProps(Polyline).coordinates).toHaveLength(2);

    screen.rerender(<TestMap line={null} />);

    expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
  });

  it("mounts a new tile layer when tileUrl changes", () => {
    renderReadyMap({ tileUrl: "/radar/{z}/{x}/{y}.png?frame=1" });
    const firstLayer = screen.UNSAFE_getByType(UrlTile).instance;

    screen.rerender(<TestMap tileUrl="/radar/{z}/{x}/{y}.png?frame=2" />);

    expect(screen.UNSAFE_getByType(UrlTile).instance).not.toBe(firstLayer);
  });
});

describe("marker updates", () => {
  const strikes = Array.from({ length: 220 }, (_, index) =>
    buildStrike({ distanceKm: index / 10, bearingDeg: index }),
  );

  function buildMarkers({ strikeCount, nowMs = NOW_MS }) {
    return buildStrikeMarkers({
      strikes: strikes.slice(0, strikeCount),
      bbox: [-83, 27, -82, 29],
      widthDp: 390,
      style: "dot",
      nowMs,
    });
  }

  it.each([
    ["a poll with 20 new strikes", 20, { strikeCount: 220 }],
    ["one second", 0, { strikeCount: 200, nowMs: NOW_MS + 1000 }],
  ])("after %s renders %d markers", (_name, expectedCount, update) => {
    renderReadyMap({ markers: buildMarkers({ strikeCount: 200 }) });
    const renderMarker = jest.spyOn(Marker.prototype, "render");

    screen.rerender(<TestMap markers={buildMarkers(update)} />);

    expect(renderMarker).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("presses", () => {
  it.each([
    ["press", "onPress"],
    ["markerPress", "onPress"],
    ["longPress", "onLongPress"],
  ])("reports the position of a %s to %s", (eventName, propName) => {
    const handler = jest.fn();
    renderReadyMap({ [propName]: handler });

    fireMapEvent(eventName, { coordinate: COORDINATE });

    expect(handler.mock.calls).toEqual([[TAMPA]]);
  });

  it("ignores a marker's press when it bubbles to the map", () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireMapEvent("press", { coordinate: COORDINATE, action: "marker-press" });

    expect(onPress).not.toHaveBeenCalled();
  });
});
