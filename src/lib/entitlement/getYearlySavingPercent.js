/**
 * Returns how much less the yearly product costs than 12 monthly ones, or 0.
 * @param {import("~/services/contracts").Product[]} products
 */
export default function getYearlySavingPercent(products) {
  const monthly = products.find(({ period }) => period === "monthly");
  const yearly = products.find(({ period }) => period === "yearly");
  if (!monthly || !yearly) return 0;

  const priceRatio = yearly.price / (12 * monthly.price);
  return priceRatio < 1 ? Math.round(100 * (1 - priceRatio)) : 0;
}
