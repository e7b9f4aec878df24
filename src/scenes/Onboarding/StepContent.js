import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import Disclaimer from "~/components/Disclaimer";
import FeatureRow from "~/components/FeatureRow";
import Icon from "~/components/Icon";
import Logo from "~/components/Logo";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { usePlacesStore } from "~/stores/places";

// Below this height, a large logo would push the disclaimer out of view.
const TALL_SCREEN_DP = 760;

export default function StepContent({ step }) {
  const isTall = useSafeAreaFrame().height >= TALL_SCREEN_DP;
  const radius = usePlacesStore((state) => formatRadius(state.myLocation));
  const logoSize = isTall ? 180 : 72;
  const getText = (key) => t(`onboarding.${step.name}.${key}`, { radius });
  useAnnouncement(getText("title"));

  return (
    <>
      <View style={[styles.header, isTall && styles.tallHeader]}>
        <Logo size={logoSize}>
          {step.icon && (
            <Icon name={step.icon} size={logoSize * 0.38} color="primary" />
          )}
        </Logo>
        <View style={styles.titles}>
          <Text role="heading" variant="displaySmall" isCentered>
            {getText("title")}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" isCentered>
            {getText("subtitle")}
          </Text>
        </View>
      </View>
      {Object.entries(step.featureIcons).map(([feature, icon]) => (
        <FeatureRow
          key={feature}
          icon={icon}
          title={getText(`${feature}.title`)}
          body={getText(`${feature}.body`)}
        />
      ))}
      {step.hasDisclaimer && <Disclaimer />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 4, paddingTop: 12 },
  tallHeader: { gap: 24, paddingTop: 44, paddingBottom: 16 },
  titles: { gap: 4 },
});
