import { StyleSheet, View } from "react-native";

import Text from "./Text";

export default function TabHeader({ title, trailing }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headlineLarge">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
