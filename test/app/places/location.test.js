import { screen } from "@testing-library/react-native";

import { openTab, setAppState } from "~test/appDriver";
import { getPlaceRow, launchPlaces } from "~test/placesDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";

it("says that My Location is approximate", async () => {
  await launchPlaces({ location: { isPrecise: false } });

  expect(getPlaceRow("My Location")).toHaveTextContent(/Approximate location/);
});

it("does not count My Location as active once the permission is revoked", async () => {
  await launchPlaces();
  await setAppState("background");
  useFakeLocationStore.setState({ permission: "blocked" });

  await setAppState("active");
  await openTab("Settings");

  expect(
    screen.getByText(/Alerts are for where you last were/),
  ).toBeOnTheScreen();
});
