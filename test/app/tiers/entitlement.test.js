import { advanceTime, relaunchApp, setAppState } from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";
import { getStrikeSymbols, launchMap } from "~test/mapDriver";

import { setBilling, stayInBackground } from "./tierDriver";

const SAVED_PLACES = [
  buildPlace({ name: "Marina" }),
  buildPlace({ name: "Home", lat: 28.1 }),
  buildPlace({ name: "Course", lat: 28.3 }),
];

async function launchPro() {
  await setBilling({ tier: "pro" });
  return launchMap({ savedPlaces: SAVED_PLACES });
}

async function relaunchAfter(duration) {
  await setAppState("background");
  await advanceTime(duration);
  await relaunchApp();
  await setAppState("active");
}

it("draws the map while verification hangs", async () => {
  await setBilling({ verification: "pending" });

  await launchMap({ api: { strikes: [buildStrike()] } });

  expect(getStrikeSymbols()).toHaveLength(1);
});

it.each([
  { verification: "pending", hours: 71, expectedTier: "pro" },
  { verification: "pending", hours: 73, expectedTier: "free" },
  { verification: "failed", hours: 71, expectedTier: "pro" },
  { verification: "failed", hours: 73, expectedTier: "free" },
])(
  "registers $expectedTier at a launch after $hours hours when verification is $verification",
  async ({ verification, hours, expectedTier }) => {
    const api = await launchPro();
    await setBilling({ verification });
    api.device = null;

    await relaunchAfter({ hours });

    expect(api.device.tier).toBe(expectedTier);
  },
);

it("does not extend the 72 hours with a failed verification", async () => {
  const api = await launchPro();
  await setBilling({ verification: "failed" });
  await stayInBackground({ hours: 71 });

  await stayInBackground({ hours: 2 });

  expect(api.device.tier).toBe("free");
});

it("restores every alert when a hanging verification confirms Pro", async () => {
  const api = await launchPro();
  await setBilling({ verification: "pending" });
  await stayInBackground({ hours: 73 });

  await setBilling({ verification: "ok" });

  expect(api.device).toMatchObject({ tier: "pro", allClearOn: true });
  expect(api.device.places.slice(1)).toEqual(SAVED_PLACES);
});

it("reports an ended subscription to the server on returning to the foreground", async () => {
  const api = await launchPro();
  await setBilling({ tier: "free" });

  await stayInBackground({ minutes: 1 });

  expect(api.device.tier).toBe("free");
});

it("keeps every place after a downgrade", async () => {
  const api = await launchPro();
  await setBilling({ tier: "free" });

  await stayInBackground({ minutes: 1 });

  expect(api.device.places.slice(1)).toEqual(SAVED_PLACES);
});

it("reports a subscription bought elsewhere to the server", async () => {
  const api = await launchMap();
  await setBilling({ tier: "pro" });

  await stayInBackground({ minutes: 1 });

  expect(api.device.tier).toBe("pro");
});
