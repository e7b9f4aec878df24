import { StyleSheet } from "react-native";

import Text from "./Text";

export default function SectionLabel({ children }) {
  return (
    <Text
      role="heading"
      variant="labelMedium"
      color="onSurfaceVariant"
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: 4 } });
