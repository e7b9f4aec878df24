import { View } from "react-native";

import { defineStyles } from "~/theme";

import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A radio group of `options` ({value, label}). Unlike Paper's segmented
 * buttons, segments take the width of their labels and never truncate them.
 */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityHint={label}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="labelMedium"
            color={option.value === value ? "primary" : "onSurface"}
            isCentered
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // The gaps draw the dividers, also between the rows that large text needs.
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 1,
    backgroundColor: colors.outlineVariant,
    overflow: "hidden",
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 14 },
}));
