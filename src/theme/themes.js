import { DARK_PALETTE, LIGHT_PALETTE, NIGHT_PALETTE } from "./palettes";
import { FONTS } from "./typography";

/** The app has one accent colour, so all three accent roles use it. */
function createAccentRoles(colors) {
  return {
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.primary,
    inversePrimary: colors.primaryContainer,
  };
}

function createTheme({ isDark, map, ...colors }) {
  return {
    version: 3,
    isV3: true,
    dark: isDark,
    roundness: 4,
    fonts: FONTS,
    map,
    colors: {
      ...colors,
      ...createAccentRoles(colors),
      onBackground: colors.onSurface,
      onError: colors.onPrimary,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      scrim: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const DARK_THEME = createTheme(DARK_PALETTE);
export const LIGHT_THEME = createTheme(LIGHT_PALETTE);
export const NIGHT_THEME = createTheme(NIGHT_PALETTE);
