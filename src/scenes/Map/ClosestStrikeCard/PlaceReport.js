import { StyleSheet, View } from "react-native";

import DirectionDial from "~/components/DirectionDial";
import IconTile from "~/components/IconTile";
import StatusStrip from "~/components/StatusStrip";
import Touchable from "~/components/Touchable";
import useAnnouncement from "~/components/useAnnouncement";
import useIsNarrow from "~/components/useIsNarrow";
import useProximity from "~/hooks/useProximity";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import describeLightningStatus from "~/i18n/describeLightningStatus";
import getLightningStatus from "~/lib/status/getLightningStatus";

import CardNotes from "./CardNotes";
import ReferenceSwitch from "./ReferenceSwitch";
import StatusSummary from "./StatusSummary";
import StrikeSummary from "./StrikeSummary";

function getTitlePrefix(strike, isLive) {
  if (!strike) return t("map.card.around");
  return t(isLive ? "map.card.closest" : "map.card.lastKnown");
}

/** The content of the card. Its one-second tick re-renders nothing above it. */
export default function PlaceReport({ place, onOpenSheet }) {
  const nowMs = useServerNow();
  const isNarrow = useIsNarrow();
  const { proximity, dataStatus } = useProximity(place);
  const status = getLightningStatus(proximity, dataStatus, nowMs);
  const { spokenText, ...strip } = describeLightningStatus(status, place);
  const strike = proximity?.closestStrike;
  const isLive = dataStatus === "live";
  useAnnouncement(status.hasLightning ? strip.message : null);

  const graphic = strike ? (
    <DirectionDial
      bearingDeg={strike.bearingDeg}
      color={isLive ? "warning" : "onSurfaceVariant"}
    />
  ) : (
    <IconTile icon={strip.icon} />
  );

  return (
    <>
      <View style={styles.row}>
        <View style={styles.summary}>
          <ReferenceSwitch
            prefix={getTitlePrefix(strike, isLive)}
            place={place}
            onPress={() => onOpenSheet("reference")}
          />
          {strike ? (
            <StrikeSummary
              strike={strike}
              unit={place.unit}
              isLive={isLive}
              nowMs={nowMs}
            />
          ) : (
            <StatusSummary status={status} place={place} />
          )}
        </View>
        {!isNarrow && graphic}
      </View>
      <CardNotes
        place={place}
        proximity={isLive ? proximity : null}
        nowMs={nowMs}
      />
      {(strike || status.hasLightning) && (
        <Touchable
          aria-label={spokenText}
          accessibilityHint={t("map.card.trendHint")}
          onPress={() => onOpenSheet("trend")}
          style={styles.strip}
        >
          <StatusStrip {...strip} trailingIcon={!isNarrow && "chevron-right"} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  summary: { flex: 1 },
  strip: { justifyContent: "flex-end", paddingTop: 8 },
});
