import Button from "~/components/Button";
import DividedList from "~/components/DividedList";
import PlaceIcon from "~/components/PlaceIcon";
import RadioRow from "~/components/RadioRow";
import Sheet from "~/components/Sheet";
import useAddPlace from "~/hooks/useAddPlace";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { setReferencePlace } from "~/stores/map";

export default function ReferencePointSheet({
  place: referencePlace,
  onSelectPlace,
  onClose,
}) {
  const places = useLocatedPlaces();
  const openNewPlace = useAddPlace();

  function handleSelect(place) {
    setReferencePlace(place.id);
    onSelectPlace(place);
  }

  function handleAdd() {
    onClose();
    openNewPlace();
  }

  return (
    <Sheet title={t("map.reference.title")} onClose={onClose}>
      <DividedList role="radiogroup" aria-label={t("map.reference.title")}>
        {places.map((place) => (
          <RadioRow
            key={place.id}
            leading={<PlaceIcon place={place} />}
            title={place.name}
            description={t("map.reference.radius", {
              radius: formatRadius(place),
            })}
            isSelected={place.id === referencePlace.id}
            onPress={() => handleSelect(place)}
          />
        ))}
      </DividedList>
      <Button
        mode="tonal"
        icon="plus"
        label={t("common.addPlace")}
        onPress={handleAdd}
      />
    </Sheet>
  );
}
