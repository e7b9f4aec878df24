import { StyleSheet, View } from "react-native";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatDate } from "~/i18n/formatTimes";
import { TIER_LIMITS } from "~/lib/entitlement/tiers";

function describeReason({ isPro, reason = "default", nextFreeAt }) {
  if (isPro) {
    const { maxSavedPlaces } = TIER_LIMITS.pro;
    return reason === "places"
      ? t("upgrade.pro.maxPlaces", { maxSavedPlaces })
      : t("upgrade.pro.thanks");
  }
  return nextFreeAt
    ? t("upgrade.nextFreeReplay", { date: formatDate(nextFreeAt) })
    : t(`upgrade.reasons.${reason}`);
}

/** The title, and why the screen opened. */
export default function Heading(props) {
  return (
    <View style={styles.heading}>
      <Logo size={72} />
      <View style={styles.text}>
        <Text role="heading" variant="headlineLarge">
          {t("upgrade.title")}
        </Text>
        <Text color="onSurfaceVariant">{describeReason(props)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
