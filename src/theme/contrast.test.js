import { hex as getContrastRatio } from "wcag-contrast";

import { DARK_THEME, LIGHT_THEME, NIGHT_THEME } from "./themes";

const TEXT_PAIRS = [
  ["onSurface", "background"],
  ["onSurface", "surface"],
  ["onSurface", "surfaceVariant"],
  ["onSurface", "primaryContainer"],
  ["onSurfaceVariant", "background"],
  ["onSurfaceVariant", "surface"],
  ["onSurfaceVariant", "surfaceVariant"],
  ["primary", "background"],
  ["primary", "surface"],
  ["primary", "surfaceVariant"],
  ["primary", "primaryContainer"],
  ["onPrimary", "primary"],
  ["warning", "surface"],
  ["warning", "warningContainer"],
  ["error", "background"],
  ["error", "surface"],
  ["onErrorContainer", "errorContainer"],
];

describe.each([
  ["dark", DARK_THEME],
  ["light", LIGHT_THEME],
  ["night", NIGHT_THEME],
])("%s theme", (name, { colors }) => {
  it.each(TEXT_PAIRS)(
    "gives %s text on %s a contrast of 4.5",
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("gives control outlines a contrast of 3", () => {
    expect(
      getContrastRatio(colors.outline, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
