import { useNavigation } from "@react-navigation/native";

import Section from "~/components/Section";
import { t } from "~/i18n";

import AllClearRow from "./AllClearRow";
import LightningAlertsRow from "./LightningAlertsRow";
import LinkRow from "./LinkRow";

export default function AlertsSection() {
  const navigation = useNavigation();
  return (
    <Section title={t("settings.alerts.title")}>
      <LightningAlertsRow />
      <AllClearRow />
      <LinkRow
        icon="send-check-outline"
        title={t("alertCheck.title")}
        description={t("settings.alerts.checkDescription")}
        onPress={() => navigation.navigate("AlertCheck")}
      />
      <LinkRow
        icon="clipboard-text-clock-outline"
        title={t("alertLog.title")}
        description={t("settings.alerts.logDescription")}
        onPress={() => navigation.navigate("AlertLog")}
      />
    </Section>
  );
}
