import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { t } from "~/i18n";

import Button from "./Button";
import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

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
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={isPending ? undefined : onCancel}
        style={styles.dialog}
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
  dialog: { maxHeight: "90%" },
  content: { gap: 12, paddingHorizontal: 24, paddingBottom: 12 },
  actions: { gap: 4, marginTop: 8 },
});
