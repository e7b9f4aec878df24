import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";
import { REFRESHES_PER_GRANT } from "~/lib/entitlement/tiers";
import { useServices } from "~/services/ServicesContext";
import { restartPoller } from "~/stores/polling";
import { useSettingsStore } from "~/stores/settings";
import { grantRefreshes } from "~/stores/usage";

export default function AdPrompt() {
  const navigation = useNavigation();
  const { ads } = useServices();
  const hasConsent = useSettingsStore((state) => state.adsConsent);
  const [adState, setAdState] = useState("idle");
  const hasFailed = adState === "failed";
  useAnnouncement(t(hasFailed ? "map.adPrompt.failed" : "map.adPrompt.title"));

  async function handleWatchAd() {
    setAdState("showing");
    const isRewarded = await ads
      .showRewarded({ hasConsent })
      .catch(() => false);
    if (!isRewarded) return setAdState("failed");
    grantRefreshes();
    restartPoller("strikes");
  }

  return (
    <Card isFloating style={styles.card}>
      <Text role="heading" variant="headlineSmall">
        {t("map.adPrompt.title")}
      </Text>
      <Text color={hasFailed ? "error" : "onSurfaceVariant"}>
        {t(hasFailed ? "map.adPrompt.failed" : "map.adPrompt.body", {
          refreshes: REFRESHES_PER_GRANT,
        })}
      </Text>
      <Button
        icon="play-circle-outline"
        label={t("map.adPrompt.watch")}
        isLoading={adState === "showing"}
        onPress={handleWatchAd}
        style={styles.watchButton}
      />
      <Button
        mode="text"
        label={t("map.adPrompt.upgrade")}
        onPress={() => navigation.navigate("Upgrade", { reason: "ads" })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, margin: 12, marginTop: 0, paddingBottom: 4 },
  watchButton: { marginTop: 8, paddingHorizontal: 12 },
});
