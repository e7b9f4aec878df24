import { screen } from "@testing-library/react-native";

import { usePlacesStore } from "~/stores/places";
import {
  openTab,
  pressButton,
  relaunchApp,
  setAppState,
} from "~test/appDriver";
import { buildPlace, TAMPA } from "~test/builders";
import { launchMap, touchMap } from "~test/mapDriver";
import { getPlaceRow, launchPlaces, togglePlace } from "~test/placesDriver";

import { useFakeBillingStore } from "../../../dev/fakes/billing";

const UPGRADE_REASON = "Watch more places with Pro.";
const MARINA = buildPlace();
const HOME = buildPlace({ name: "Home" });

const getSavedPlaces = () => usePlacesStore.getState().savedPlaces;

async function changeTier(tier) {
  await setAppState("background");
  useFakeBillingStore.setState({ tier });
  await setAppState("active");
}

async function launchAsPro() {
  useFakeBillingStore.setState({ tier: "pro" });
  await launchPlaces({ savedPlaces: [MARINA, HOME] });
}

it("acceptance check 2: opens Upgrade for a free user's second place and saves nothing", async () => {
  await launchPlaces({ savedPlaces: [MARINA] });

  await pressButton("Add a place");

  expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  expect(getSavedPlaces()).toEqual([MARINA]);
});

it("refuses a free user's second place from a long press", async () => {
  await launchMap({ savedPlaces: [MARINA] });

  await touchMap("longPress", TAMPA);

  expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  expect(getSavedPlaces()).toEqual([MARINA]);
});

it("saves a third place with Pro", async () => {
  await launchAsPro();
  await pressButton("Add a place");
  await touchMap("press", TAMPA);

  await pressButton("Save place");

  expect(screen.getByText("3 of 3 saved")).toBeOnTheScreen();
});

it("refuses the place when Pro ends while the editor is open", async () => {
  await launchAsPro();
  await pressButton("Add a place");
  await touchMap("press", TAMPA);
  await changeTier("free");

  await pressButton("Save place");

  expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  expect(getSavedPlaces()).toEqual([MARINA, HOME]);
});

describe("after a downgrade", () => {
  beforeEach(async () => {
    await launchAsPro();
    await changeTier("free");
  });

  it("shows the second saved place as off", () => {
    expect(getPlaceRow("Home")).toHaveTextContent(/Alerts off — needs Pro/);
    expect(
      screen.getByRole("switch", { name: "Alerts for Home" }),
    ).not.toBeChecked();
  });

  it("keeps the first saved place active", () => {
    expect(getPlaceRow("Marina")).toHaveTextContent(/No strikes detected/);
  });

  it("opens Upgrade from the second place's switch and stores no change", async () => {
    await togglePlace("Home");

    expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
    expect(getSavedPlaces()).toEqual([MARINA, HOME]);
  });

  it("activates the second place again with Pro", async () => {
    await changeTier("pro");

    expect(getPlaceRow("Home")).toHaveTextContent(/No strikes detected/);
  });

  it("keeps the notice across a relaunch", async () => {
    await relaunchApp();
    await openTab("Places");

    expect(screen.getByText(/Pro has ended/)).toBeOnTheScreen();
  });

  it("removes the notice when it is dismissed", async () => {
    await pressButton("Dismiss");

    expect(screen.queryByText(/Pro has ended/)).toBeNull();
  });
});
