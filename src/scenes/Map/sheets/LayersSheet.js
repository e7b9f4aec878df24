import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import SectionLabel from "~/components/SectionLabel";
import Sheet from "~/components/Sheet";
import SwitchRow from "~/components/SwitchRow";
import DataCredits from "~/containers/DataCredits";
import { t } from "~/i18n";
import { useDataSourcesStore } from "~/stores/dataSources";
import { setRadarOn, useMapStore } from "~/stores/map";
import trackEvent from "~/stores/trackEvent";

function handleRadarChange(isOn) {
  setRadarOn(isOn);
  if (isOn) trackEvent("radarEnabled");
}

export default function LayersSheet({ onClose }) {
  const isRadarOn = useMapStore((state) => state.isRadarOn);
  const radar = useDataSourcesStore((state) => state.radar);
  const rowProps = {
    leading: <IconTile icon="weather-pouring" />,
    title: t("map.layers.radar"),
  };

  return (
    <Sheet title={t("map.toolbar.layers.label")} onClose={onClose}>
      {radar?.isAvailable ? (
        <SwitchRow
          {...rowProps}
          description={t("map.layers.available")}
          isOn={isRadarOn}
          onChange={handleRadarChange}
        />
      ) : (
        <ListRow
          {...rowProps}
          description={t(
            radar ? "map.layers.unavailable" : "common.unreachable",
          )}
        />
      )}
      <SectionLabel>{t("common.credits.title")}</SectionLabel>
      <Card>
        <DataCredits />
      </Card>
    </Sheet>
  );
}
