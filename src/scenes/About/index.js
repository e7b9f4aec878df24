import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import BackHeader from "~/components/BackHeader";
import Caption from "~/components/Caption";
import Disclaimer from "~/components/Disclaimer";
import ListRow from "~/components/ListRow";
import Logo from "~/components/Logo";
import Screen from "~/components/Screen";
import Section from "~/components/Section";
import Text from "~/components/Text";
import DataCredits from "~/containers/DataCredits";
import { t } from "~/i18n";

const PRIVACY_ICONS = {
  account: "account-off-outline",
  storage: "server-outline",
  location: "cellphone-lock",
};

export default function About({ navigation }) {
  const header = (
    <BackHeader title={t("about.title")} onBack={navigation.goBack} />
  );

  return (
    <Screen header={header}>
      <View style={styles.identity}>
        <Logo size={88} />
        <Text variant="headlineMedium">{t("common.appName")}</Text>
        <Caption>
          {t("about.version", { version: Constants.expoConfig.version })}
        </Caption>
      </View>
      <Disclaimer />
      <Section title={t("common.credits.title")}>
        <View style={styles.credits}>
          <DataCredits />
        </View>
      </Section>
      <Section title={t("about.privacy.title")}>
        {Object.entries(PRIVACY_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            title={t(`about.privacy.${name}.title`)}
            description={t(`about.privacy.${name}.body`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 4 },
  credits: { paddingVertical: 16 },
});
