import { StyleSheet, View } from "react-native";

import DividedList from "~/components/DividedList";
import Text from "~/components/Text";
import useStreetContext from "~/hooks/useStreetContext";
import { t } from "~/i18n";

function Property({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="titleSmall" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function describeStreetContext({ data, isError }) {
  if (!data)
    return t(isError ? "map.detail.streetFailed" : "map.detail.streetLoading");
  const names = [data.street, data.locality].filter(Boolean);
  return names.join(", ") || t("map.detail.noStreet");
}

export default function Properties({ strike, place }) {
  const streetContext = useStreetContext(strike);
  const isTownOnly = streetContext.data?.locality && !streetContext.data.street;

  return (
    <DividedList>
      <Property
        label={t("map.detail.type.label")}
        value={t(`map.detail.type.${strike.type}`)}
      />
      <Property
        label={t("map.detail.polarity.label")}
        value={t(`map.detail.polarity.${strike.polarity}`)}
      />
      <Property
        label={t(isTownOnly ? "map.detail.town" : "map.detail.street")}
        value={describeStreetContext(streetContext)}
      />
      {place && (
        <Property label={t("map.detail.measuredFrom")} value={place.name} />
      )}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingVertical: 10,
  },
  value: { flex: 1, textAlign: "right" },
});
