import { StyleSheet, View } from "react-native";

import EmptyState from "./EmptyState";
import Screen from "./Screen";

/** Replaces the whole app. `children` are its buttons. */
export default function FailureScreen({ title, body, children }) {
  return (
    <Screen footer={children}>
      <View style={styles.content}>
        <EmptyState icon="alert-circle-outline" title={title} body={body} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "center" },
});
