import { screen } from "@testing-library/react-native";

import releaseAds from "~/services/ads";
import releaseBilling from "~/services/billing";
import { applyChange, pressButton, pressControl } from "~test/appDriver";
import { buildEntitlement, buildPlace } from "~test/builders";
import { launchMap, touchMap } from "~test/mapDriver";

import { setBilling } from "./tierDriver";
import fakeBilling, { useFakeBillingStore } from "../../../dev/fakes/billing";

const requestNewPlace = () => touchMap("longPress", { lat: 28.1, lon: -82.3 });
const queryTitle = () =>
  screen.queryByRole("heading", { name: "Nearbolt Pro" });

/** Opens Upgrade by asking for a place beyond the limit. */
async function openUpgrade(options) {
  const api = await launchMap({ savedPlaces: [buildPlace()], ...options });
  await requestNewPlace();
  return api;
}

function getEventNames(api) {
  return api.getRequests("POST /analytics-events").map(({ body }) => body.name);
}

describe("plans", () => {
  it("says why the screen opened", async () => {
    await openUpgrade();

    expect(screen.getByText("Watch more places with Pro.")).toBeOnTheScreen();
  });

  it("selects the yearly plan, with its price and saving", async () => {
    await openUpgrade();

    expect(
      screen.getByRole("radio", { name: "Yearly, $19.99 per year, Save 44%" }),
    ).toBeChecked();
  });

  it("loads the prices again on Retry", async () => {
    await setBilling({ products: "failed" });
    await openUpgrade();
    await setBilling({ products: "available" });

    await pressButton("Retry");

    expect(screen.getByText("$2.99")).toBeOnTheScreen();
  });

  it("offers no plan with the release services", async () => {
    await openUpgrade({
      services: { ads: releaseAds, billing: releaseBilling },
    });

    expect(
      screen.getByText("Pro isn't on sale in this version"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Subscribe/ })).toBeNull();
  });

  it("tells a Pro user that 3 places is the maximum", async () => {
    const savedPlaces = [buildPlace(), buildPlace(), buildPlace()];

    await openUpgrade({ tier: "pro", savedPlaces });

    expect(screen.getByText(/3 saved places is the maximum/)).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  it("buys the selected plan", async () => {
    await openUpgrade();

    await pressControl("radio", /Monthly/);
    await pressButton("Subscribe monthly");

    expect(useFakeBillingStore.getState().productId).toBe("pro.monthly");
  });

  it("returns to the previous screen and reports Pro to the server", async () => {
    const api = await openUpgrade();

    await pressButton("Subscribe yearly");

    expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
    expect(api.device.tier).toBe("pro");
  });

  it("unlocks the feature that opened the screen", async () => {
    await openUpgrade();
    await pressButton("Subscribe yearly");

    await requestNewPlace();

    expect(queryTitle()).toBeNull();
  });

  it("counts the visit and the purchase", async () => {
    const api = await openUpgrade();

    await pressButton("Subscribe yearly");

    expect(getEventNames(api)).toEqual([
      "appOpened",
      "upgradeOpened",
      "purchaseCompleted",
    ]);
  });

  it("changes nothing when it is cancelled", async () => {
    await setBilling({ purchaseResult: "cancelled" });
    const api = await openUpgrade();

    await pressButton("Subscribe yearly");

    expect(
      screen.getByRole("button", { name: "Subscribe yearly" }),
    ).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
    expect(api.device.tier).toBe("free");
  });

  it("reports a failure", async () => {
    await setBilling({ purchaseResult: "failed" });
    const api = await openUpgrade();

    await pressButton("Subscribe yearly");

    expect(screen.getByRole("alert")).toHaveTextContent(/didn't go through/);
    expect(api.device.tier).toBe("free");
  });

  it("grants Pro without navigating when it completes after Close", async () => {
    await setBilling({ purchaseResult: "pending" });
    const api = await openUpgrade();
    await pressButton("Subscribe yearly");
    await pressButton("Close");
    await pressControl("tab", "Places");

    await setBilling({ purchaseResult: "success" });

    expect(screen.getByRole("tab", { name: "Places" })).toBeSelected();
    expect(api.device.tier).toBe("pro");
  });

  it("is not undone by a verification that started before it", async () => {
    let resolveVerification;
    const getEntitlement = () =>
      new Promise((resolve) => (resolveVerification = resolve));
    const api = await openUpgrade({
      services: { billing: { ...fakeBilling, getEntitlement } },
    });
    await pressButton("Subscribe yearly");

    await applyChange(() =>
      resolveVerification(buildEntitlement({ tier: "free" })),
    );

    expect(api.device.tier).toBe("pro");
  });
});

describe("restore", () => {
  it("unlocks Pro and closes the screen", async () => {
    const api = await openUpgrade();
    await setBilling({ tier: "pro" });

    await pressButton("Restore purchases");

    expect(queryTitle()).toBeNull();
    expect(api.device.tier).toBe("pro");
  });

  it.each([
    { verification: "ok", expectedText: /no Pro subscription to restore/ },
    { verification: "failed", expectedText: /Couldn't reach the store/ },
  ])(
    "says $expectedText when verification is $verification",
    async ({ verification, expectedText }) => {
      await openUpgrade();
      await setBilling({ verification });

      await pressButton("Restore purchases");

      expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
    },
  );
});
