import { DAY_MS } from "~/lib/time/durations";

import createFakeStore from "./createFakeStore";

const PRODUCTS = [
  {
    productId: "pro.monthly",
    period: "monthly",
    price: 2.99,
    displayPrice: "$2.99",
  },
  {
    productId: "pro.yearly",
    period: "yearly",
    price: 19.99,
    displayPrice: "$19.99",
  },
];
const DURATIONS_MS = { "pro.monthly": 30 * DAY_MS, "pro.yearly": 365 * DAY_MS };

/** A call whose switch is "pending" settles once that switch changes. */
export const useFakeBillingStore = createFakeStore("billing", {
  /** @type {"free" | "pro"} What the store account owns. */
  tier: "free",
  productId: "pro.yearly",
  /** @type {"success" | "cancelled" | "failed" | "pending"} */
  purchaseResult: "success",
  /** @type {"ok" | "failed" | "pending"} Also applies to `restore`. */
  verification: "ok",
  /** @type {"available" | "none" | "failed" | "pending"} */
  products: "available",
});

function waitForChange(switchName) {
  return new Promise((resolve) => {
    const unsubscribe = useFakeBillingStore.subscribe(
      (state) => state[switchName],
      (value) => {
        unsubscribe();
        resolve(value);
      },
    );
  });
}

async function waitForResult(switchName) {
  const value = useFakeBillingStore.getState()[switchName];
  const result = value === "pending" ? await waitForChange(switchName) : value;
  if (result === "failed") {
    throw new Error(`Fake billing switch ${switchName} is "failed"`);
  }
  return result;
}

function buildEntitlement() {
  const { tier, productId } = useFakeBillingStore.getState();
  const lastVerifiedAt = new Date().toISOString();
  if (tier === "free") {
    return { tier, productId: null, expiresAt: null, lastVerifiedAt };
  }
  const expiresAt = new Date(
    Date.now() + DURATIONS_MS[productId],
  ).toISOString();
  return { tier, productId, expiresAt, lastVerifiedAt };
}

async function getProducts() {
  return (await waitForResult("products")) === "none" ? [] : PRODUCTS;
}

async function purchase(productId) {
  if ((await waitForResult("purchaseResult")) === "cancelled") return null;
  useFakeBillingStore.setState({ tier: "pro", productId });
  return buildEntitlement();
}

async function getEntitlement() {
  await waitForResult("verification");
  return buildEntitlement();
}

/** @type {import("~/services/contracts").Billing} */
export default {
  getProducts,
  purchase,
  restore: getEntitlement,
  getEntitlement,
};
