async function getFreeEntitlement() {
  return {
    tier: "free",
    productId: null,
    expiresAt: null,
    lastVerifiedAt: new Date().toISOString(),
  };
}

/**
 * Billing for a build with no products on sale.
 * @type {import("./contracts").Billing}
 */
export default {
  getProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`productId "${productId}" is not on sale`);
  },
  restore: getFreeEntitlement,
  getEntitlement: getFreeEntitlement,
};
