import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import { t } from "~/i18n";

import OutlinedInput from "./OutlinedInput";

// The limit of the `q` parameter of /geocode.
const MAX_QUERY_LENGTH = 200;
const ICON_SLOT_WIDTH_DP = 48;

/** Takes the focus when the form is submitted without a position. */
export default function SearchField({ positionField: { ref }, search }) {
  return (
    <View style={styles.field}>
      <OutlinedInput
        ref={ref}
        role="searchbox"
        aria-label={t("placeEditor.search.label")}
        placeholder={t("placeEditor.search.placeholder")}
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        borderRadius={28}
        contentStyle={{ paddingHorizontal: ICON_SLOT_WIDTH_DP }}
      />
      <Icon name="magnify" style={styles.icon} />
      {search.text !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={t("placeEditor.search.clear")}
          onPress={search.clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  icon: { position: "absolute", left: 16, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 4 },
});
