import { act, fireEvent, render, screen } from "@testing-library/react-native";
import MapView from "react-native-maps";
import { ThemeProvider } from "react-native-paper";

import WORLD_REGION from "~/lib/viewport/worldRegion";
import GoogleMap from "~/services/map/GoogleMap";
import { DARK_THEME } from "~/theme";

const REGION = { lat: 28, lon: -82, latDelta: 2, lonDelta: 2 };
const NATIVE_REGION = {
  latitude: 28,
  longitude: -82,
  latitudeDelta: 2,
  longitudeDelta: 2,
};
const TARGET = { ...REGION, lat: 40 };
const NATIVE_TARGET = { ...NATIVE_REGION, latitude: 40 };
const PADDING = { top: 200, bottom: 100 };

const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion");
const getMapBoundaries = jest.spyOn(MapView.prototype, "getMapBoundaries");
const onRegionChange = jest.fn();

function TestMap(props) {
  return (
    <ThemeProvider theme={DARK_THEME}>
      <GoogleMap
        initialRegion={REGION}
        onRegionChange={onRegionChange}
        {...props}
      />
    </ThemeProvider>
  );
}

function fireMapEvent(name, nativeEvent = { layout: {} }) {
  fireEvent(screen.getByTestId("map"), name, { nativeEvent });
}

function renderIdleMap(props) {
  render(<TestMap {...props} />);
  fireMapEvent("layout");
  fireMapEvent("mapReady");
  fireMapEvent("regionChangeComplete", { region: NATIVE_REGION });
  jest.clearAllMocks();
}

beforeEach(() => jest.clearAllMocks());

describe("cameraTarget", () => {
  it.each(["layout", "mapReady"])("does not move after %s alone", (name) => {
    render(<TestMap cameraTarget={TARGET} />);

    fireMapEvent(name);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it("moves to a target that was set before the map was ready", () => {
    render(<TestMap />);
    screen.rerender(<TestMap cameraTarget={TARGET} />);
    fireMapEvent("regionChangeComplete", { region: NATIVE_REGION });

    fireMapEvent("mapReady");
    fireMapEvent("layout");

    expect(animateToRegion.mock.calls).toEqual([[NATIVE_TARGET, 0]]);
  });

  it("moves again for an equal target with a new identity", () => {
    renderIdleMap({ cameraTarget: TARGET });

    screen.rerender(<TestMap cameraTarget={{ ...TARGET }} />);

    expect(animateToRegion.mock.calls).toEqual([[NATIVE_TARGET, 500]]);
  });

  it("does not move when mapReady fires a second time", () => {
    renderIdleMap({ cameraTarget: TARGET });

    fireMapEvent("mapReady");

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it("moves in 0 ms when isAnimated is false", () => {
    renderIdleMap();

    screen.rerender(<TestMap cameraTarget={TARGET} isAnimated={false} />);

    expect(animateToRegion).toHaveBeenCalledWith(NATIVE_TARGET, 0);
  });

  it("interrupts a moving camera with a duration that iOS accepts", () => {
    renderIdleMap();
    fireMapEvent("regionChangeStart", { isGesture: true });

    screen.rerender(<TestMap cameraTarget={TARGET} isAnimated={false} />);

    expect(animateToRegion).toHaveBeenCalledWith(NATIVE_TARGET, 1);
  });

  it("repeats an unfinished move when the padding changes", () => {
    renderIdleMap();
    screen.rerender(<TestMap cameraTarget={TARGET} />);

    screen.rerender(<TestMap cameraTarget={TARGET} padding={PADDING} />);

    expect(animateToRegion).toHaveBeenNthCalledWith(2, NATIVE_TARGET, 500);
  });

  it("narrows the world to less than 180° of longitude", () => {
    renderIdleMap();

    screen.rerender(<TestMap cameraTarget={WORLD_REGION} />);

    expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(180);
  });
});

describe("onRegionChange", () => {
  it("reports the first region once when the map is ready", () => {
    render(<TestMap />);

    fireMapEvent("mapReady");
    fireMapEvent("mapReady");

    expect(onRegionChange.mock.calls).toEqual([[REGION]]);
  });

  it.each([
    ["Android", { longitude: 179.5, longitudeDelta: -358 }, 179.5],
    ["iOS", { longitude: 181, longitudeDelta: 2 }, -179],
  ])("normalises the antimeridian as %s reports it", (_name, fields, lon) => {
    renderIdleMap();

    fireMapEvent("regionChangeComplete", {
      region: { ...NATIVE_REGION, ...fields },
    });

    expect(onRegionChange).toHaveBeenCalledWith({
      ...REGION,
      lon,
      lonDelta: 2,
    });
  });

  it("ignores the empty region of a view without a size", () => {
    renderIdleMap();

    fireMapEvent("regionChangeComplete", {
      region: { ...NATIVE_REGION, latitudeDelta: 0, longitudeDelta: 0 },
    });

    expect(onRegionChange).not.toHaveBeenCalled();
  });

  it("reports the visible area when the padding changes", async () => {
    renderIdleMap();
    getMapBoundaries.mockResolvedValueOnce({
      southWest: { latitude: 27.5, longitude: -83 },
      northEast: { latitude: 28.5, longitude: -81 },
    });

    await act(async () => screen.rerender(<TestMap padding={PADDING} />));

    expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, latDelta: 1 });
  });

  it("keeps the last region when the visible area cannot be read", async () => {
    renderIdleMap();
    getMapBoundaries.mockRejectedValueOnce(new Error("MapView not found"));

    await act(async () => screen.rerender(<TestMap padding={PADDING} />));

    expect(onRegionChange).not.toHaveBeenCalled();
  });
});
