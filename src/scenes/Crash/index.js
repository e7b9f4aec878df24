import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import { t } from "~/i18n";

export default function Crash({ resetError }) {
  return (
    <Screen
      footer={<Button label={t("common.crash.restart")} onPress={resetError} />}
    >
      <View style={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t("common.crash.title")}
          body={t("common.crash.body")}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "center" },
});
