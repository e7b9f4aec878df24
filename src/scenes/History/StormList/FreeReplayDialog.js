import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import Button from "~/components/Button";
import FeatureRow from "~/components/FeatureRow";
import Text from "~/components/Text";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { formatStormSize } from "~/i18n/formatStorms";
import { formatDate } from "~/i18n/formatTimes";
import { DAY_MS } from "~/lib/time/durations";

export default function FreeReplayDialog({
  storm,
  period,
  nowMs,
  onConfirm,
  onCancel,
}) {
  const { replayIntervalMs } = useTierLimits();

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall">
            {t("history.freeReplay.title")}
          </Text>
          <FeatureRow
            icon="lightning-bolt"
            title={period}
            body={formatStormSize(storm)}
          />
          <Text color="onSurfaceVariant">
            {t("history.freeReplay.body", {
              days: replayIntervalMs / DAY_MS,
              date: formatDate(nowMs + replayIntervalMs),
            })}
          </Text>
          <View>
            <Button
              label={t("history.freeReplay.confirm")}
              onPress={onConfirm}
            />
            <Button mode="text" label={t("common.cancel")} onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  content: { gap: 16, paddingHorizontal: 20, paddingBottom: 12 },
});
