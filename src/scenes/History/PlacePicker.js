import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

// Paper's Chip is a 32 dp button; these need the radio role and a 48 dp target.
function PlaceChip({ place, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "onSurface";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={place.name}
      accessibilityHint={t("history.placePicker.hint")}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {place.kind === "myLocation" && (
          <Icon name="crosshairs-gps" size={16} color={color} />
        )}
        <Text
          variant="titleSmall"
          color={color}
          numberOfLines={1}
          style={styles.name}
        >
          {place.name}
        </Text>
      </View>
    </Touchable>
  );
}

export default function PlacePicker({ places, selectedPlace, onSelect }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t("history.placePicker.label")}
      style={styles.group}
    >
      {places.map((place) => (
        <PlaceChip
          key={place.id}
          place={place}
          isSelected={place.id === selectedPlace.id}
          onPress={() => onSelect(place.id)}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    marginBottom: -8,
  },
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 4 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  name: { flexShrink: 1, fontSize: 14 },
}));
