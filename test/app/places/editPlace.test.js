import { screen } from "@testing-library/react-native";

import { applyChange, pressButton, pressControl } from "~test/appDriver";
import { buildPlace } from "~test/builders";
import {
  getPlaceRow,
  getRegisteredPlace,
  launchPlaces,
  openEditor,
  setRadius,
  typeName,
} from "~test/placesDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";

const MARINA = buildPlace();

async function editPlace(name, options) {
  const api = await launchPlaces({ savedPlaces: [MARINA], ...options });
  await openEditor(name);
  return api;
}

it("uploads a new name and radius under the same id", async () => {
  const api = await editPlace("Marina");

  await typeName("Boat");
  await setRadius(12);
  await pressButton("Save changes");

  expect(getRegisteredPlace(api, "Boat")).toEqual({
    ...MARINA,
    name: "Boat",
    radiusValue: 12,
  });
});

it("converts the unit of the edited place only", async () => {
  await editPlace("Marina");

  await pressControl("radio", "km");
  await pressButton("Save changes");

  expect(getPlaceRow("Marina")).toHaveTextContent(/10 km · Tampa/);
  expect(getPlaceRow("My Location")).toHaveTextContent(/10 mi · Tampa/);
});

it("offers no name, search or deletion for My Location", async () => {
  await editPlace("My Location");

  expect(screen.queryByLabelText(/^(Name|Search|Delete)/)).toBeNull();
});

it("keeps a position that arrived while My Location was being edited", async () => {
  const position = { lat: 28.1, lon: -82.4 };
  const api = await editPlace("My Location");
  await applyChange(() => useFakeLocationStore.setState({ position }));

  await setRadius(20);
  await pressButton("Save changes");

  expect(getRegisteredPlace(api, "My Location")).toMatchObject({
    ...position,
    radiusValue: 20,
  });
});

it("saves My Location's radius before its first fix", async () => {
  await editPlace("My Location", { location: { position: null } });

  await setRadius(20);
  await pressButton("Save changes");

  expect(screen.getByText("20 mi · Location unknown")).toBeOnTheScreen();
});

it("keeps the typed text when discarding is cancelled", async () => {
  await editPlace("Marina");
  await typeName("Boat");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Boat");
});

it("starts from the stored place after a discard", async () => {
  await editPlace("Marina");
  await typeName("Boat");

  await pressButton("Close");
  await pressButton("Discard");
  await openEditor("Marina");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marina");
});

it("opens an empty form for a new place after an edit", async () => {
  await editPlace("Marina", { tier: "pro" });
  await pressButton("Close");

  await pressButton("Add a place");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

it("deletes a place after confirmation", async () => {
  const api = await editPlace("Marina");

  await pressButton("Delete place");
  await pressButton("Delete");

  expect(screen.getByText("0 of 1 saved")).toBeOnTheScreen();
  expect(getRegisteredPlace(api, "Marina")).toBeUndefined();
});

it("keeps a place when its deletion is cancelled", async () => {
  const api = await editPlace("Marina");

  await pressButton("Delete place");
  await pressButton("Cancel");

  expect(getRegisteredPlace(api, "Marina")).toEqual(MARINA);
});
