import Caption from "~/components/Caption";
import IconButton from "~/components/IconButton";
import Sheet from "~/components/Sheet";
import LocationPrompt from "~/containers/LocationPrompt";
import OutdatedLocationBanner from "~/containers/OutdatedLocationBanner";
import { t } from "~/i18n";
import { formatSpriteRange } from "~/i18n/formatMeasurements";
import { usePlacesStore } from "~/stores/places";

import SearchResult from "./SearchResult";
import useSpriteSearch from "./useSpriteSearch";

export default function SpriteCandidatesSheet({ onSelectStrike, onClose }) {
  const myLocation = usePlacesStore((state) => state.myLocation);
  const search = useSpriteSearch(myLocation);

  if (myLocation.lat === null) {
    return (
      <Sheet title={t("sprites.title")} onClose={onClose}>
        <LocationPrompt />
      </Sheet>
    );
  }

  const subtitle = search.isFetching
    ? t("sprites.loading")
    : t("sprites.subtitle", { range: formatSpriteRange(myLocation.unit) });
  return (
    <Sheet
      title={t("sprites.title")}
      subtitle={<Caption>{subtitle}</Caption>}
      trailing={
        <IconButton
          icon="refresh"
          label={t("sprites.refresh")}
          accessibilityHint={t("sprites.refreshHint")}
          color="primary"
          disabled={search.isFetching}
          onPress={search.refreshResult}
        />
      }
      onClose={onClose}
    >
      <OutdatedLocationBanner />
      <SearchResult
        search={search}
        unit={myLocation.unit}
        onSelectStrike={onSelectStrike}
      />
    </Sheet>
  );
}
