import { StyleSheet, View } from "react-native";

import DividedList from "~/components/DividedList";
import Skeleton from "~/components/Skeleton";
import { MAX_CANDIDATE_COUNT } from "~/lib/sprites/constants";

export default function LoadingList() {
  return (
    <>
      <DividedList>
        {Array.from({ length: MAX_CANDIDATE_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={28} height={28} />
            <View style={styles.text}>
              <Skeleton width={64} height={16} />
              <Skeleton width={160} height={13} />
            </View>
          </View>
        ))}
      </DividedList>
      <Skeleton width="100%" height={36} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 14,
  },
  text: { gap: 6 },
});
