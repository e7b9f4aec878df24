import { View } from "react-native";

import { defineStyles } from "~/theme";

/** `isFloating` adds the shadow of a card that lies over the map. */
export default function Card({ isFloating = false, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFloating && styles.floating, style]}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    padding: 16,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: `0 4px 16px ${colors.shadow}` },
}));
