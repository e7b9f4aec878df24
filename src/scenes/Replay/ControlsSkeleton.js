import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Skeleton from "~/components/Skeleton";
import { t } from "~/i18n";

/** As high as the controls, so that the map does not move when they appear. */
export default function ControlsSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("replay.loading")}
      style={styles.container}
    >
      <View style={styles.row}>
        <Skeleton width={120} height={44} />
        <Skeleton width={112} height={44} />
      </View>
      <Caption>{t("replay.loading")}</Caption>
      <Skeleton width="100%" height={66} />
      <View style={styles.row}>
        <Skeleton width={56} height={16} />
        <Skeleton width={56} height={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
