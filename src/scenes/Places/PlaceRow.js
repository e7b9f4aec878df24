import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import useProximity from "~/hooks/useProximity";
import getLightningStatus from "~/lib/status/getLightningStatus";

import AlertSwitch from "./AlertSwitch";
import BlockerStrip from "./BlockerStrip";
import LightningStrip from "./LightningStrip";
import PlaceSummary from "./PlaceSummary";

/** A `blocker` replaces the lightning status, unless there is lightning. */
export default function PlaceRow({ place, blocker, nowMs }) {
  const { proximity, dataStatus } = useProximity(place);
  const status = getLightningStatus(proximity, dataStatus, nowMs);

  return (
    <Card testID="place-row" style={styles.card}>
      <View style={styles.header}>
        <PlaceSummary place={place} nowMs={nowMs} />
        <AlertSwitch place={place} blocker={blocker} />
      </View>
      {(status.hasLightning || !blocker) && (
        <LightningStrip
          place={place}
          status={status}
          lastStrikeAt={proximity?.lastStrikeAt}
          nowMs={nowMs}
        />
      )}
      {blocker && <BlockerStrip place={place} blocker={blocker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 13 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
});
