import { screen } from "@testing-library/react-native";

import { applyChange, openTab, pressButton } from "~test/appDriver";
import { buildPlace } from "~test/builders";
import { launchPlaces, openEditor, typeName } from "~test/placesDriver";

import { useFakePushStore } from "../../../dev/fakes/push";

async function startRenaming() {
  await launchPlaces({ savedPlaces: [buildPlace()] });
  await openEditor("Marina");
  await typeName("Harbor");
}

it("restores changes that a notification tap interrupted", async () => {
  await startRenaming();
  await applyChange(() => useFakePushStore.setState({ pendingTap: {} }));

  await openTab("Places");
  await openEditor("Marina");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Harbor");
});

it("does not restore discarded changes", async () => {
  await startRenaming();
  await pressButton("Close");
  await pressButton(/^Discard/);

  await openEditor("Marina");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marina");
});
