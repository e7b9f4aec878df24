import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import { t } from "~/i18n";
import { getPlaceCircle } from "~/lib/places/circle";
import isCircleCovered from "~/lib/places/isCircleCovered";
import { useDataSourcesStore } from "~/stores/dataSources";

/** The warnings sit above the button, so they cannot be scrolled out of view. */
export default function SaveFooter({
  isNew,
  position,
  radius,
  errorMessage,
  onSave,
}) {
  const coverageBbox = useDataSourcesStore((state) => state.feed?.coverageBbox);
  const isUncovered =
    position &&
    coverageBbox &&
    !isCircleCovered(getPlaceCircle({ ...position, ...radius }), coverageBbox);
  const warning = isUncovered ? t("placeEditor.uncovered") : errorMessage;

  return (
    <View style={styles.footer}>
      {warning && (
        <Banner
          tone="error"
          icon="map-marker-question-outline"
          message={warning}
        />
      )}
      <Button
        label={t(isNew ? "placeEditor.save" : "placeEditor.saveChanges")}
        onPress={() => onSave()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 8 } });
