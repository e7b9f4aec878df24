import { StyleSheet } from "react-native";

import Text from "~/components/Text";

/** Twelve columns leave no room to scale; the chart has a spoken equivalent. */
export default function ChartLabel({ color = "onSurfaceVariant", children }) {
  return (
    <Text
      variant="labelSmall"
      color={color}
      maxFontSizeMultiplier={1.2}
      isCentered
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 40, fontSize: 10 } });
