import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import BackHeader from "~/components/BackHeader";
import Screen from "~/components/Screen";
import { t } from "~/i18n";
import { useEntitlementStore } from "~/stores/entitlement";
import trackEvent from "~/stores/trackEvent";

import Benefits from "./Benefits";
import Heading from "./Heading";
import Notice from "./Notice";
import Offer from "./Offer";

// Below this height, measured at 100% text, a footer would leave the benefits
// no room to scroll.
const MIN_HEIGHT_FOR_FOOTER_DP = 540;

/**
 * The route's params are an optional `reason` ("places", "allClear", "ads",
 * "replay" or "widgets") and, for "replay", the time `nextFreeAt`.
 */
export default function Upgrade({ navigation, route }) {
  const isPro = useEntitlementStore((state) => state.tier === "pro");
  const { height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER_DP;
  const handleClose = () => navigation.goBack();
  useEffect(() => trackEvent("upgradeOpened"), []);

  const actions = isPro ? (
    <Notice
      name="pro"
      icon="check-decagram-outline"
      action={{ label: t("upgrade.done"), onPress: handleClose }}
    />
  ) : (
    <Offer onClose={handleClose} />
  );

  return (
    <Screen
      header={<BackHeader isModal onBack={handleClose} />}
      footer={hasFooter && actions}
    >
      <Heading isPro={isPro} {...route.params} />
      <Benefits />
      {!hasFooter && actions}
    </Screen>
  );
}
