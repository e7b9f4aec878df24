export const FONT_FAMILIES = {
  regular: "OpenSans_400Regular",
  semiBold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

// Each weight is a font family of its own. Any other fontWeight makes Android
// substitute the system font.
function defineFont(weight, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontWeight: "400",
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

/** The Material Design 3 type scale. */
export const FONTS = {
  default: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: "400",
    letterSpacing: 0,
  },
  displayLarge: defineFont("bold", 44, 52, -1),
  displayMedium: defineFont("bold", 36, 42, -1),
  displaySmall: defineFont("bold", 32, 40, -0.5),
  headlineLarge: defineFont("bold", 28, 36, -0.5),
  headlineMedium: defineFont("bold", 22, 28),
  headlineSmall: defineFont("bold", 19, 26),
  titleLarge: defineFont("semiBold", 19, 26),
  titleMedium: defineFont("bold", 16, 22),
  titleSmall: defineFont("semiBold", 15, 21),
  labelLarge: defineFont("bold", 15, 20),
  labelMedium: defineFont("semiBold", 13, 18),
  labelSmall: defineFont("semiBold", 12, 16),
  bodyLarge: defineFont("regular", 16, 23),
  bodyMedium: defineFont("regular", 15, 21),
  bodySmall: defineFont("regular", 13, 18),
};
