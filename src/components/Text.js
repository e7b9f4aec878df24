import { Text as NativeText, StyleSheet } from "react-native";

import { useTheme } from "~/theme";

/**
 * `variant` names an entry of the type scale and `color` a theme colour.
 * `isTabular` keeps the width of ticking digits constant.
 */
export default function Text({
  variant = "bodyMedium",
  color = "onSurface",
  isTabular = false,
  isCentered = false,
  style,
  ...props
}) {
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        fonts[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
