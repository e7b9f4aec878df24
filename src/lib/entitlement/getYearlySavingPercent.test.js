import getYearlySavingPercent from "./getYearlySavingPercent";

it.each([
  { monthlyPrice: 2.99, yearlyPrice: 19.99, expectedPercent: 44 },
  { monthlyPrice: 10, yearlyPrice: 96, expectedPercent: 20 },
  { monthlyPrice: 10, yearlyPrice: 130, expectedPercent: 0 },
  { monthlyPrice: 0, yearlyPrice: 0, expectedPercent: 0 },
])(
  "is $expectedPercent for $monthlyPrice a month and $yearlyPrice a year",
  ({ monthlyPrice, yearlyPrice, expectedPercent }) => {
    const products = [
      { period: "monthly", price: monthlyPrice },
      { period: "yearly", price: yearlyPrice },
    ];

    expect(getYearlySavingPercent(products)).toBe(expectedPercent);
  },
);

it("is 0 without a monthly product", () => {
  expect(getYearlySavingPercent([{ period: "yearly", price: 20 }])).toBe(0);
});
