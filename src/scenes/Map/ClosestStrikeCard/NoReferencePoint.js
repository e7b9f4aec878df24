import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Caption from "~/components/Caption";
import Text from "~/components/Text";
import useAddPlace from "~/hooks/useAddPlace";
import usePermissionRequests from "~/hooks/usePermissionRequests";
import { t } from "~/i18n";
import { usePhoneStore } from "~/stores/phone";

export default function NoReferencePoint() {
  const isLocating = usePhoneStore(({ locationPermission }) =>
    [null, "granted"].includes(locationPermission),
  );
  const { requestLocation } = usePermissionRequests();
  const openNewPlace = useAddPlace();
  const textKey = isLocating ? "common.locating" : "map.card.noReference";

  return (
    <>
      <Text variant="headlineSmall">{t(`${textKey}.title`)}</Text>
      <Caption>{t(`${textKey}.body`)}</Caption>
      <View style={styles.actions}>
        {!isLocating && (
          <Button
            label={t("common.useLocation")}
            onPress={requestLocation}
            style={styles.button}
          />
        )}
        <Button
          mode="tonal"
          label={t("common.addPlace")}
          onPress={() => openNewPlace()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 12 },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: 12 },
});
