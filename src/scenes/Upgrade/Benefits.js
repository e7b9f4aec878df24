import FeatureRow from "~/components/FeatureRow";
import { t } from "~/i18n";
import { TIER_LIMITS } from "~/lib/entitlement/tiers";

const BENEFIT_ICONS = {
  allClear: "bell-check-outline",
  places: "map-marker-multiple-outline",
  ads: "access-point",
  replay: "play-circle-outline",
  widgets: "widgets-outline",
};

export default function Benefits() {
  const { maxSavedPlaces } = TIER_LIMITS.pro;
  return Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
    <FeatureRow
      key={name}
      icon={icon}
      title={t(`upgrade.benefits.${name}.title`, { maxSavedPlaces })}
      body={t(`upgrade.benefits.${name}.body`)}
    />
  ));
}
