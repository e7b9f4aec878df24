import { StyleSheet, View } from "react-native";

import AdsSection from "./AdsSection";
import BillingSection from "./BillingSection";
import FaultsSection from "./FaultsSection";
import LightningSection from "./LightningSection";
import OrientationSection from "./OrientationSection";
import PermissionsSection from "./PermissionsSection";
import PositionSection from "./PositionSection";
import PushesSection from "./PushesSection";
import ResetSection from "./ResetSection";
import { useFakeLocationStore } from "../fakes/location";

/** Drives the dev server and the fakes, in two columns where they fit. */
export default function DevPanel({ isOnPhone = false }) {
  const isLocationFake =
    useFakeLocationStore((state) => state.isUsedOnPhone) || !isOnPhone;

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <LightningSection />
        <PushesSection />
        <PermissionsSection isLocationFake={isLocationFake} />
        {!isOnPhone && <OrientationSection />}
      </View>
      <View style={styles.column}>
        <PositionSection isOnPhone={isOnPhone} />
        <FaultsSection />
        <BillingSection />
        <AdsSection />
        <ResetSection />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: 16 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: 16 },
});
