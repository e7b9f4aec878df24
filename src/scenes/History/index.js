import { useState } from "react";

import Screen from "~/components/Screen";
import TabHeader from "~/components/TabHeader";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { t } from "~/i18n";
import { useMapStore } from "~/stores/map";

import NoPlace from "./NoPlace";
import PlaceHistory from "./PlaceHistory";
import PlacePicker from "./PlacePicker";

/** Follows the map's reference point until the user picks a place here. */
export default function History() {
  const places = useLocatedPlaces();
  const referencePlaceId = useMapStore((state) => state.referencePlaceId);
  const [selectedPlaceId, setSelectedPlaceId] = useState(null);
  const placeId = selectedPlaceId ?? referencePlaceId;
  const place = places.find(({ id }) => id === placeId) ?? places[0];
  const header = <TabHeader title={t("common.tabs.History")} />;

  if (!place) {
    return (
      <Screen isTab header={header}>
        <NoPlace />
      </Screen>
    );
  }

  return (
    <PlaceHistory
      place={place}
      header={header}
      placePicker={
        <PlacePicker
          places={places}
          selectedPlace={place}
          onSelect={setSelectedPlaceId}
        />
      }
    />
  );
}
