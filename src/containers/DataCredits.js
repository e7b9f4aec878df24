import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { useDataSourcesStore } from "~/stores/dataSources";

export default function DataCredits() {
  const { feed, radar, gazetteer } = useDataSourcesStore();
  const credits = {
    lightning: feed?.attribution,
    radar: radar?.attribution,
    names: gazetteer?.attributions.join("; "),
    map: t("common.credits.mapProvider"),
  };

  return (
    <View style={styles.credits}>
      {Object.entries(credits)
        .filter(([, credit]) => credit)
        .map(([name, credit]) => (
          <Caption key={name}>
            <Text variant="labelMedium">{t(`common.credits.${name}`)}</Text>{" "}
            {credit}
          </Caption>
        ))}
      {!feed && <Caption>{t("common.credits.unknown")}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({ credits: { gap: 6 } });
