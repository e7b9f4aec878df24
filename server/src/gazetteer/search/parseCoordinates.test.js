import { expect, it } from "vitest";
import parseCoordinates from "./parseCoordinates.js";

it.each([
  "27.95, -82.46",
  "27.95,-82.46",
  " (27.95 −82.46) ",
  "27,95 -82,46",
  "27.95° N, 82.46° W",
  "n27.95 w82.46",
  `27°57'00"N 82°27'36"W`,
  "N 27 57.0 W 82 27.6",
])("parses %j", (query) => {
  expect(parseCoordinates(query)).toEqual({
    lat: expect.closeTo(27.95, 6),
    lon: expect.closeTo(-82.46, 6),
  });
});

it.each(["91, 10", "10, 181", "27.95", "33602", "12 4th St", "27 61 N 82 W"])(
  "rejects %j",
  (query) => {
    expect(parseCoordinates(query)).toBeNull();
  },
);
