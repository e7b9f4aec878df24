import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Card from "~/components/Card";

/** The card below the map. It scrolls when large text leaves no room. */
export default function Panel({ onLayout, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.frame, { paddingBottom: insets.bottom + 12 }]}
    >
      <Card isFloating style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, paddingHorizontal: 12 },
  card: { flexShrink: 1, padding: 0 },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: 16, paddingVertical: 14 },
});
