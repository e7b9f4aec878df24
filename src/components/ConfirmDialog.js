import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { t } from "~/i18n";

import Button from "./Button";
import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

const MAX_HEIGHT_FRACTION = 0.85;

/**
 * Confirms an irreversible action, and is open for as long as it is mounted.
 * It cannot be cancelled while `isPending`.
 */
export default function ConfirmDialog({
  title,
  body,
  confirmLabel,
  confirmMode = "danger",
  cancelLabel = t("common.cancel"),
  errorMessage,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { height } = useSafeAreaFrame();
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={isPending ? undefined : onCancel}
        // On iOS, a percentage would refer to the dialog's own height.
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      >
        <ScrollView
          testID="confirm-dialog"
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          {children}
          <Text color="onSurfaceVariant">{body}</Text>
          {errorMessage && (
            <Text role="alert" variant="titleSmall" color="error">
              {errorMessage}
            </Text>
          )}
          <View style={styles.actions}>
            <Button
              mode={confirmMode}
              label={confirmLabel}
              isLoading={isPending}
              onPress={() => onConfirm()}
            />
            <Button
              mode="text"
              label={cancelLabel}
              disabled={isPending}
              onPress={() => onCancel()}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 24, paddingBottom: 12 },
  actions: { gap: 4, marginTop: 8 },
});
