import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import { t } from "~/i18n";

export default function RecenterButton({ place, onPress, style }) {
  return (
    <Card isFloating style={[styles.card, style]}>
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t("common.recenter", { name: place.name })}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: 25 },
});
