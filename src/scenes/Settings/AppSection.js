import { useNavigation } from "@react-navigation/native";

import Section from "~/components/Section";
import { t } from "~/i18n";
import { useEntitlementStore } from "~/stores/entitlement";

import LinkRow from "./LinkRow";

export default function AppSection() {
  const navigation = useNavigation();
  const tier = useEntitlementStore((state) => state.tier);

  return (
    <Section title={t("common.appName")}>
      <LinkRow
        icon="star-circle-outline"
        title={t("settings.app.plan")}
        value={t(`settings.app.tiers.${tier}`)}
        onPress={() => navigation.navigate("Upgrade")}
      />
      <LinkRow
        icon="book-open-outline"
        title={t("about.title")}
        description={t("settings.app.aboutDescription")}
        onPress={() => navigation.navigate("About")}
      />
    </Section>
  );
}
