import { View } from "react-native";

import Button from "~/components/Button";
import PlaceIcon from "~/components/PlaceIcon";
import RadioRow from "~/components/RadioRow";
import Section from "~/components/Section";
import useAddPlace from "~/hooks/useAddPlace";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { updateSettings } from "~/stores/settings";

function describePlace(place) {
  return place.kind === "myLocation"
    ? t("widgets.scene.myLocation")
    : t("widgets.scene.radius", { radius: formatRadius(place) });
}

export default function PlaceChoice({ selectedPlace }) {
  const places = useLocatedPlaces();
  const openNewPlace = useAddPlace();

  if (!selectedPlace) {
    return (
      <Button
        mode="tonal"
        icon="plus"
        label={t("widgets.scene.addPlace")}
        onPress={() => openNewPlace()}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t("widgets.scene.place")}>
      <Section title={t("widgets.scene.place")}>
        {places.map((place) => (
          <RadioRow
            key={place.id}
            leading={<PlaceIcon place={place} />}
            title={place.name}
            description={describePlace(place)}
            isSelected={place.id === selectedPlace.id}
            onPress={() => updateSettings({ widgetPlaceId: place.id })}
          />
        ))}
      </Section>
    </View>
  );
}
