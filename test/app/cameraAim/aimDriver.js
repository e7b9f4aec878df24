import { advanceTime, applyChange, pressButton } from "~test/appDriver";
import { buildStrike } from "~test/builders";
import { launchMap, panMap } from "~test/mapDriver";

import { useFakeOrientationStore } from "../../../dev/fakes/orientation";

/** By default, 155 mi west-northwest of Tampa, at a tilt of 17.7°. */
export function buildSpriteStrike(overrides) {
  return buildStrike({
    polarity: "pos",
    peakCurrentKA: 186,
    distanceKm: 250,
    bearingDeg: 291,
    ...overrides,
  });
}

/** Changes the fake's fields, then waits out the smoothing and the debounce. */
export async function setPose(changes) {
  await applyChange(() => useFakeOrientationStore.setState(changes));
  await advanceTime({ seconds: 2 });
  await advanceTime({ seconds: 1 });
}

export async function openCameraAim(strike) {
  await panMap(strike, 20);
  await pressButton("Find");
  await pressButton(/Strongest in view/);
  await pressButton("Camera aim");
}

/** Takes the options of `launchApp`, and returns the fake API. */
export async function launchCameraAim({
  strike = buildSpriteStrike(),
  otherStrikes = [],
  pose = {},
  ...options
} = {}) {
  const api = await launchMap({
    ...options,
    api: { strikes: [strike, ...otherStrikes], ...options.api },
  });
  await openCameraAim(strike);
  await setPose(pose);
  return api;
}
