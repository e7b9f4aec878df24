import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatCount } from "~/i18n/formatNumbers";

import Pill from "./Pill";

const STATUS_ICONS = {
  live: "access-point",
  snapshot: "image-outline",
  loading: "timer-sand",
  paused: "pause-circle-outline",
  offline: "cloud-off-outline",
  delayed: "clock-alert-outline",
  partlyCovered: "map-marker-question-outline",
  uncovered: "map-marker-question-outline",
};

/** With filters on, it also gives the total, so an empty map is not misread. */
function describeCount({ all, matching, sampledCount }) {
  const total = formatCount(sampledCount ?? all.length);
  return sampledCount === null && matching.length < all.length
    ? t("map.count.filtered", { shown: formatCount(matching.length), total })
    : total;
}

export default function LiveCount({ strikesInView, isSnapshot }) {
  const status =
    isSnapshot && strikesInView.status === "live"
      ? "snapshot"
      : strikesInView.status;
  const values = { strikes: describeCount(strikesInView) };
  const isLive = status === "live";

  return (
    <Pill
      isLabel
      accessible
      aria-label={t(`map.count.${isLive ? "spoken" : status}`, values)}
    >
      <Icon
        name={STATUS_ICONS[status]}
        size={15}
        color={isLive ? "primary" : "onSurfaceVariant"}
      />
      <Text variant="labelSmall" isTabular>
        {t(`map.count.${status}`, values)}
      </Text>
    </Pill>
  );
}
