import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import { t } from "~/i18n";

export default function RecenterButton({ place, onPress }) {
  return (
    <Card isFloating style={styles.card}>
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t("map.recenter", { name: place.name })}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "flex-end",
    marginTop: "auto",
    marginRight: 12,
    marginBottom: 8,
    padding: 0,
    borderRadius: 25,
  },
});
