import { buildTrendBuckets } from "~test/builders";

import getObservedTrend from "./getObservedTrend";

it("gives no trend from two buckets with strikes", () => {
  expect(getObservedTrend(buildTrendBuckets([20, null, 10]))).toBeNull();
});

it("counts empty buckets in the duration", () => {
  const trend = getObservedTrend(buildTrendBuckets([20, null, null, 15, 10]));

  expect(trend).toMatchObject({ fromKm: 20, toKm: 10, durationMin: 20 });
});

it("describes the return of a storm that first moved away", () => {
  const trend = getObservedTrend(buildTrendBuckets([5, 15, 30, 24, 16, 10]));

  expect(trend).toMatchObject({ fromKm: 30, toKm: 10 });
});
