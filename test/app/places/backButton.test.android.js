import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { applyChange } from "~test/appDriver";
import { buildPlace } from "~test/builders";
import {
  launchPlaces,
  openEditor,
  searchAddress,
  typeName,
} from "~test/placesDriver";

const DISCARD_TITLE = "Discard your changes?";

const pressBack = () =>
  applyChange(() => DeviceEventEmitter.emit("hardwareBackPress"));

beforeEach(async () => {
  const routes = { "GET /geocode": () => [200, { results: [] }] };
  await launchPlaces({ savedPlaces: [buildPlace()], api: { routes } });
  await openEditor("Marina");
});

it("closes an unchanged editor", async () => {
  await pressBack();

  expect(screen.getByRole("tab", { name: "Places" })).toBeSelected();
});

it("asks before it discards changes", async () => {
  await typeName("Boat");

  await pressBack();

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it("cancels the discard confirmation", async () => {
  await typeName("Boat");
  await pressBack();

  await pressBack();

  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Boat");
});

it("returns from the search results to the form", async () => {
  await searchAddress("sara");

  await pressBack();

  expect(screen.getByLabelText("Name")).toBeOnTheScreen();
});
