import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import useProximity from "~/hooks/useProximity";
import { t } from "~/i18n";
import describeLightningStatus from "~/i18n/describeLightningStatus";
import { formatRadius } from "~/i18n/formatNumbers";
import getLightningStatus from "~/lib/status/getLightningStatus";
import { getServerNowMs } from "~/stores/clock";

function getMessageKey({ kind, hasLightning }) {
  if (!hasLightning) return kind;
  return kind === "waiting" ? "lastKnown" : "current";
}

/** Warns of lightning in the circle of `place`, or says why that is unknown. */
export default function LightningBanner({ place }) {
  const { proximity, dataStatus } = useProximity(place);
  const status = getLightningStatus(proximity, dataStatus, getServerNowMs());
  if (status.kind === "quiet") return null;

  const { tone, icon } = describeLightningStatus(status, place);
  const message = t(`cameraAim.lightning.${getMessageKey(status)}`, {
    radius: formatRadius(place),
  });
  return (
    <View style={styles.container}>
      <Banner tone={tone} icon={icon} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingBottom: 8 },
});
