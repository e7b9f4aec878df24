import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import useAlertConditions from "~/hooks/useAlertConditions";
import useServerNow from "~/hooks/useServerNow";
import getAlertBlocker from "~/lib/alerts/getAlertBlocker";
import { SECOND_MS } from "~/lib/time/durations";

import PlaceRow from "./PlaceRow";

export default function PlaceList() {
  const conditions = useAlertConditions();
  // The tab stays mounted while it is hidden, where a tick is wasted work.
  const nowMs = useServerNow(useIsFocused() ? SECOND_MS : null);

  return (
    <View style={styles.list}>
      {conditions.places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          blocker={getAlertBlocker(place, conditions)}
          nowMs={nowMs}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
