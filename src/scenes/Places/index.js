import Button from "~/components/Button";
import Caption from "~/components/Caption";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import TabHeader from "~/components/TabHeader";
import useAddPlace from "~/hooks/useAddPlace";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { usePlacesStore } from "~/stores/places";

import DowngradeNotice from "./DowngradeNotice";
import PlaceList from "./PlaceList";

export default function Places() {
  const savedCount = usePlacesStore((state) => state.savedPlaces.length);
  const { maxSavedPlaces } = useTierLimits();
  const openNewPlace = useAddPlace();
  const isOverLimit = savedCount > maxSavedPlaces;
  const countText = t(
    isOverLimit ? "places.savedCountOverLimit" : "places.savedCount",
    { savedCount, maxCount: maxSavedPlaces },
  );

  const header = (
    <TabHeader
      title={t("places.title")}
      trailing={<Caption>{countText}</Caption>}
    />
  );

  return (
    <Screen isTab header={header}>
      <DowngradeNotice isOverLimit={isOverLimit} />
      <PlaceList />
      {savedCount === 0 && (
        <EmptyState
          icon="map-marker-plus"
          title={t("places.empty.title")}
          body={t("places.empty.body")}
        />
      )}
      <Button
        mode={savedCount === 0 ? "filled" : "tonal"}
        icon="plus"
        label={t("places.add")}
        onPress={() => openNewPlace()}
      />
      <Caption isCentered>{t("places.footnote")}</Caption>
    </Screen>
  );
}
