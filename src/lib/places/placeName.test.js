import { parsePlaceName, truncatePlaceName } from "./placeName";

it("trims a name", () => {
  expect(parsePlaceName("  Ball field\u3000").name).toBe("Ball field");
});

it.each([
  ["one character", "家", null],
  ["40 code points of two code units each", "🌩".repeat(40), null],
  ["40 characters between spaces", ` ${"a".repeat(40)} `, null],
  ["41 characters", "a".repeat(41), "tooLong"],
  ["no text", "", "empty"],
  ["only white space", " \t ", "empty"],
])("validates %s", (_description, text, expectedError) => {
  expect(parsePlaceName(text).error).toBe(expectedError);
});

it("truncates without splitting a code point", () => {
  expect(truncatePlaceName(`a${"🌩".repeat(45)}`)).toBe(`a${"🌩".repeat(39)}`);
});
