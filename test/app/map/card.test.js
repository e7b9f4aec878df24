import { screen } from "@testing-library/react-native";

import { updateFilters } from "~/stores/filters";
import {
  advanceTime,
  applyChange,
  pressButton,
  pressControl,
  setAppState,
} from "~test/appDriver";
import {
  buildPlace,
  buildStrike,
  buildTrendBuckets,
  DENVER,
  getIsoTime,
} from "~test/builders";
import { expectCameraAt, getCard, launchMap, panMap } from "~test/mapDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";

const stallRequest = () => new Promise(() => {});

describe("with a strike", () => {
  it("gives its distance, direction, age and street", async () => {
    const strike = buildStrike({
      distanceKm: 10.94,
      bearingDeg: 48,
      ageMin: 0.8,
    });

    await launchMap({ api: { strikes: [strike] } });

    expect(getCard().getByText("6.8 mi NE")).toBeOnTheScreen();
    expect(
      getCard().getByText("48 s ago · near Harney Road"),
    ).toBeOnTheScreen();
  });

  it("has a spoken summary", async () => {
    await launchMap({ api: { strikes: [buildStrike()] } });

    expect(
      screen.getByLabelText(
        "5.0 miles northeast, at 3:41 PM, near Harney Road",
      ),
    ).toBeOnTheScreen();
  });

  it("still reports a filtered-out strike when the map is panned away", async () => {
    const place = buildPlace({ unit: "km", radiusValue: 10 });
    const strike = buildStrike({
      origin: place,
      type: "cloud",
      distanceKm: 2,
      bearingDeg: 270,
    });
    await launchMap({
      api: { strikes: [strike] },
      savedPlaces: [place],
      location: { position: null },
    });

    await applyChange(() => updateFilters({ typeMode: "ground" }));
    await panMap(DENVER);

    expect(getCard().getByText("2.0 km W")).toBeOnTheScreen();
    expect(getCard().getByText(/filters hide this strike/)).toBeOnTheScreen();
  });

  it("adds the closest recent strike when the closest is over 10 minutes old", async () => {
    const strikes = [
      buildStrike({ distanceKm: 3, ageMin: 11 }),
      buildStrike({ distanceKm: 12.87, bearingDeg: 180, ageMin: 2 }),
    ];

    await launchMap({ api: { strikes } });

    expect(
      getCard().getByText("Closest in the last 10 min: 8.0 mi S"),
    ).toBeOnTheScreen();
  });

  it("counts down every second", async () => {
    await launchMap({ api: { strikes: [buildStrike({ ageMin: 0 })] } });

    await advanceTime({ seconds: 48 });

    expect(getCard().getByText("29:12 to clear")).toBeOnTheScreen();
  });

  it("stops counting down when a poll fails", async () => {
    const api = await launchMap({ api: { strikes: [buildStrike()] } });
    api.isOffline = true;

    await advanceTime({ seconds: 30 });

    expect(getCard().getByText("Waiting for data")).toBeOnTheScreen();
    expect(getCard().queryByText(/to clear/)).toBeNull();
  });

  it("opens the observed trend from its status strip", async () => {
    const trendBuckets = buildTrendBuckets([22.5, 19, 14, 9.7]);
    await launchMap({
      api: { strikes: [buildStrike()], proximity: { trendBuckets } },
    });

    await pressButton(/Lightning within 10 mi/);

    expect(
      screen.getByText(
        "Closest strikes went from 14.0 to 6.0 mi in the 15 min to 3:42 PM.",
      ),
    ).toBeOnTheScreen();
  });
});

describe("without a strike", () => {
  it("names the radius and the period", async () => {
    await launchMap();

    expect(
      getCard().getByText("Within 10 mi, in the hour to 3:42 PM"),
    ).toBeOnTheScreen();
  });

  it("names only the period since the feed resumed", async () => {
    await launchMap({ api: { feed: { coveredSince: getIsoTime(-4) } } });

    expect(
      getCard().getByText("Within 10 mi, in the 4 min to 3:42 PM"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["No current data", { isOffline: true }],
    ["Waiting for data", { feed: { status: "delayed" } }],
    ["Outside coverage", { proximity: { isCovered: false } }],
    ["Checking for lightning…", { routes: { "GET /proximity": stallRequest } }],
    [
      "No current data",
      { routes: { "GET /proximity": () => [200, "<html>Sign in</html>"] } },
    ],
  ])(
    'says "%s" in place of "No strikes detected" for %o',
    async (expectedTitle, api) => {
      await launchMap({ api });

      expect(getCard().getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByText(/No strikes/)).toBeNull();
    },
  );

  it("keeps counting down after an outage that outlasted the last strike", async () => {
    const proximity = {
      lastStrikeAt: getIsoTime(-70),
      quietAt: getIsoTime(25),
    };

    await launchMap({ api: { proximity } });

    expect(getCard().getByText("Lightning was nearby")).toBeOnTheScreen();
    expect(getCard().getByText("25:00 to clear")).toBeOnTheScreen();
  });

  it("does not repeat an old answer after the background", async () => {
    const api = await launchMap();
    await setAppState("background");
    api.routes["GET /proximity"] = stallRequest;

    await setAppState("active");

    expect(screen.queryByText(/No strikes/)).toBeNull();
  });

  it("does not apply an old answer to a new position", async () => {
    const api = await launchMap();
    api.routes["GET /proximity"] = stallRequest;

    await applyChange(() =>
      useFakeLocationStore.setState({ position: DENVER }),
    );

    expect(screen.queryByText(/No strikes/)).toBeNull();
  });

  it("updates at once when a pan loads a strike inside the radius", async () => {
    const api = await launchMap();
    const strike = buildStrike({ ageMin: 0 });
    api.strikes.push(strike);

    await panMap(strike, 30);

    expect(getCard().getByText("Lightning within 10 mi")).toBeOnTheScreen();
  });
});

describe("reference point", () => {
  it("switches to a saved place", async () => {
    const place = buildPlace();
    await launchMap({ savedPlaces: [place] });

    await pressButton(/Around My Location/);
    await pressControl("radio", /Marina/);

    expect(getCard().getByText("Around Marina")).toBeOnTheScreen();
    expectCameraAt(place);
  });

  it("says when My Location is approximate", async () => {
    await launchMap({ location: { isPrecise: false } });

    expect(getCard().getByText(/Approximate location/)).toBeOnTheScreen();
  });

  it("says when My Location is an old position", async () => {
    await launchMap();
    await setAppState("background");
    useFakeLocationStore.setState({ position: null });
    await advanceTime({ hours: 2 });

    await setAppState("active");

    expect(
      getCard().getByText("Measured from where you were at 3:42 PM"),
    ).toBeOnTheScreen();
  });
});
