import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import SectionLabel from "~/components/SectionLabel";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";

import OutlinedInput from "./OutlinedInput";

export default function NameField({
  field: { ref, value, onChange },
  errorMessage,
  onLayout,
  onFocusChange,
}) {
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field} onLayout={onLayout}>
      <SectionLabel>{t("placeEditor.name.label")}</SectionLabel>
      <OutlinedInput
        ref={ref}
        aria-label={t("placeEditor.name.label")}
        accessibilityHint={errorMessage ?? t("placeEditor.name.hint")}
        placeholder={t("placeEditor.name.placeholder")}
        value={value}
        error={Boolean(errorMessage)}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        autoCapitalize="words"
        enterKeyHint="done"
        borderRadius={14}
      />
      {errorMessage && (
        <Caption role="alert" color="error" style={styles.error}>
          {errorMessage}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  error: { paddingHorizontal: 4 },
});
