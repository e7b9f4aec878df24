import { useState } from "react";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import StrikeKeySheet from "~/components/StrikeKeySheet";
import { t } from "~/i18n";

export default function MapButtons({ place, viewport }) {
  const [isKeyOpen, setIsKeyOpen] = useState(false);

  return (
    <Card isFloating style={styles.buttons}>
      <IconButton
        icon="information-outline"
        color="primary"
        label={t("common.key.title")}
        onPress={() => setIsKeyOpen(true)}
      />
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t("map.recenter", { name: place.name })}
        onPress={() => viewport.frameRegion(viewport.initialRegion)}
      />
      {isKeyOpen && <StrikeKeySheet onClose={() => setIsKeyOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    alignSelf: "flex-end",
    marginTop: "auto",
    marginRight: 12,
    marginBottom: 8,
    padding: 0,
    borderRadius: 25,
  },
});
