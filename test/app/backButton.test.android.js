import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { applyChange, openTab, pressButton } from "~test/appDriver";
import { launchMap } from "~test/mapDriver";

const pressBack = () =>
  applyChange(() => DeviceEventEmitter.emit("hardwareBackPress"));

it("closes a sheet", async () => {
  await launchMap();
  await pressButton("Filters");

  await pressBack();

  expect(screen.queryByTestId("sheet")).toBeNull();
});

it("returns to the previous tab", async () => {
  await launchMap();
  await openTab("Settings");

  await pressBack();

  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
});
