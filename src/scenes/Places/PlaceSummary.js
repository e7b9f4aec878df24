import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import PlaceIcon from "~/components/PlaceIcon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useIsLocationApproximate from "~/hooks/useIsLocationApproximate";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { formatPastTime } from "~/i18n/formatTimes";
import { useRegistrationStore } from "~/stores/registration";

/** Matches by position, so that a moved place never shows its previous locality. */
function useLocality(place) {
  return useRegistrationStore(
    ({ deviceStatus }) =>
      deviceStatus?.places.find(
        ({ lat, lon }) => lat === place.lat && lon === place.lon,
      )?.locality,
  );
}

function describePlace(place, locality, time) {
  const radius = formatRadius(place);
  if (place.lat === null) {
    return t("places.row.details", {
      radius,
      area: t("places.row.noLocation"),
    });
  }

  const area = locality ?? `${place.lat.toFixed(2)}, ${place.lon.toFixed(2)}`;
  return place.kind === "myLocation"
    ? t("places.row.detailsWithTime", { radius, area, time })
    : t("places.row.details", { radius, area });
}

/** The name, radius and area of `place`. A press opens its editor. */
export default function PlaceSummary({ place, nowMs }) {
  const navigation = useNavigation();
  const locality = useLocality(place);
  const outdatedTimeMs = useOutdatedLocationTime(nowMs);
  const isOutdated = place.kind === "myLocation" && outdatedTimeMs !== null;
  const time = formatPastTime(outdatedTimeMs ?? nowMs, nowMs);
  const details = describePlace(place, locality, time);
  const caveat = useIsLocationApproximate(place)
    ? t("places.row.approximate")
    : undefined;

  return (
    <Touchable
      aria-label={t("places.row.editLabel", { name: place.name, details })}
      accessibilityHint={caveat}
      onPress={() => navigation.navigate("PlaceEditor", { placeId: place.id })}
      style={styles.summary}
    >
      <PlaceIcon place={place} />
      <View style={styles.text}>
        <Text variant="titleMedium">{place.name}</Text>
        <Caption color={isOutdated ? "error" : "onSurfaceVariant"}>
          {details}
        </Caption>
        {caveat && <Caption color="error">{caveat}</Caption>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
