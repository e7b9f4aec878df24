import {
  applyChange,
  openTab,
  pressButton,
  relaunchApp,
} from "~test/appDriver";
import { buildPlace, buildStrike, TAMPA } from "~test/builders";
import {
  expectCameraAt,
  getCameraRegion,
  getCard,
  launchMap,
  panMap,
  settleViewport,
  touchMap,
} from "~test/mapDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";
import { useFakePushStore } from "../../../dev/fakes/push";

const CABIN = buildPlace({ name: "Cabin", lat: 39.74, lon: -104.99 });
const CABIN_TAP = { pendingTap: { placeId: CABIN.id } };

describe("notification tap", () => {
  it("acceptance check 4: centres its place on a cold start", async () => {
    await launchMap({ savedPlaces: [CABIN], push: CABIN_TAP });

    expectCameraAt(CABIN);
    expect(getCard().getByText("Around Cabin")).toBeOnTheScreen();
  });

  it("opens the Map from another tab", async () => {
    await launchMap({ savedPlaces: [CABIN] });
    await openTab("Settings");

    await applyChange(() => useFakePushStore.setState(CABIN_TAP));

    expectCameraAt(CABIN);
    expect(getCard().getByText("Around Cabin")).toBeVisible();
  });

  it("keeps its place when a GPS fix follows", async () => {
    await launchMap({
      savedPlaces: [CABIN],
      push: CABIN_TAP,
      location: { position: null },
    });

    await applyChange(() => useFakeLocationStore.setState({ position: TAMPA }));

    expectCameraAt(CABIN);
  });

  it("centres the same place a second time", async () => {
    await launchMap({ savedPlaces: [CABIN], push: CABIN_TAP });
    await panMap(TAMPA);

    await applyChange(() => useFakePushStore.setState(CABIN_TAP));

    expectCameraAt(CABIN);
  });

  it("does not repeat at the next launch", async () => {
    await launchMap({ savedPlaces: [CABIN], push: CABIN_TAP });

    await relaunchApp();
    await settleViewport();

    expectCameraAt(TAMPA);
  });

  it("shows My Location when its place was deleted", async () => {
    await launchMap({ push: CABIN_TAP });

    expectCameraAt(TAMPA);
  });
});

describe("without location", () => {
  const BLOCKED = { location: { permission: "blocked" } };

  it("opens on the world at first", async () => {
    await launchMap(BLOCKED);

    expect(getCameraRegion().longitudeDelta).toBeGreaterThan(100);
  });

  it("opens on the last region afterwards", async () => {
    await launchMap(BLOCKED);
    await panMap(CABIN);

    await relaunchApp();

    expectCameraAt(CABIN);
  });
});

it("returns to the reference point on the recentre button", async () => {
  await launchMap({ api: { strikes: [buildStrike()] } });
  await touchMap("press", buildStrike());

  await pressButton("Center on My Location");

  expectCameraAt(TAMPA);
});

it("zooms in on a tapped count circle", async () => {
  const strikes = Array.from({ length: 30 }, () =>
    buildStrike({ origin: CABIN }),
  );
  await launchMap({ api: { strikes } });
  const { longitudeDelta } = getCameraRegion();
  await panMap(CABIN);

  await touchMap("press", strikes[0]);

  expect(getCameraRegion().longitudeDelta).toBeLessThan(longitudeDelta / 2);
});
