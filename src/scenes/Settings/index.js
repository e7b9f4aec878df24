import Disclaimer from "~/components/Disclaimer";
import Screen from "~/components/Screen";
import TabHeader from "~/components/TabHeader";
import { t } from "~/i18n";

import AlertsSection from "./AlertsSection";
import AppSection from "./AppSection";
import DisplaySection from "./DisplaySection";
import PrivacySection from "./PrivacySection";

export default function Settings() {
  return (
    <Screen isTab header={<TabHeader title={t("settings.title")} />}>
      <AlertsSection />
      <DisplaySection />
      <PrivacySection />
      <AppSection />
      <Disclaimer />
    </Screen>
  );
}
