import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import { t } from "~/i18n";

export default function TestFooter({
  testAlert: { result, hasFailed, isPending, sendTest },
}) {
  return (
    <View style={styles.footer}>
      {result && (
        <Banner
          tone={hasFailed ? "error" : "neutral"}
          icon={
            result === "sent" ? "send-check-outline" : "alert-circle-outline"
          }
          message={t(`alertCheck.test.${result}`)}
        />
      )}
      <Button
        icon="send"
        label={t("alertCheck.test.send")}
        isLoading={isPending}
        onPress={sendTest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 8 } });
