import { screen } from "@testing-library/react-native";
import { StatusBar } from "react-native";

import { NIGHT_THEME } from "~/theme";
import { pressButton, pressControl, relaunchApp } from "~test/appDriver";
import { settleViewport } from "~test/mapDriver";

import { buildSpriteStrike, launchCameraAim, openCameraAim } from "./aimDriver";

function isStatusBarHidden() {
  return screen
    .UNSAFE_getAllByType(StatusBar)
    .some(({ props }) => props.hidden);
}

it("turns the screen red", async () => {
  await launchCameraAim();

  await pressControl("switch", "Night");

  expect(screen.getByRole("heading", { name: "Camera aim" })).toHaveStyle({
    color: NIGHT_THEME.colors.onSurface,
  });
});

it("hides the status bar", async () => {
  await launchCameraAim();

  await pressControl("switch", "Night");

  expect(isStatusBarHidden()).toBe(true);
});

it("restores the status bar on leaving", async () => {
  await launchCameraAim({ settings: { isNightModeOn: true } });

  await pressButton("Back");

  expect(isStatusBarHidden()).toBe(false);
});

it("stays on across launches", async () => {
  const strike = buildSpriteStrike();
  await launchCameraAim({ strike });
  await pressControl("switch", "Night");

  await relaunchApp();
  await settleViewport();
  await openCameraAim(strike);

  expect(screen.getByRole("switch", { name: "Night" })).toBeChecked();
});
