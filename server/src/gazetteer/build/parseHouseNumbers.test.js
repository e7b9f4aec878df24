import { expect, it } from "vitest";
import parseHouseNumbers from "./parseHouseNumbers.js";

it.each([
  ["12", ["12"]],
  ["13 A", ["13a", "13"]],
  ["15-19", ["15-19", "15", "17", "19"]],
  ["1-2", ["1-2", "1", "2"]],
  ["37-82", ["37-82"]],
  ["1;3", ["1", "3"]],
  ["1, 3", ["1", "3"]],
  ["8, Floor 6", ["8"]],
  ["8, 2nd floor", ["8"]],
  ["unknown", []],
])("indexes %j under %j", (value, expectedNumbers) => {
  const entries = parseHouseNumbers(value);

  expect(entries.map(({ searchNumber }) => searchNumber)).toEqual(
    expectedNumbers,
  );
});
