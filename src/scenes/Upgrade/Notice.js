import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import FeatureRow from "~/components/FeatureRow";
import { t } from "~/i18n";

/** Replaces the plans. `name` selects its text; `action` is its Button's props. */
export default function Notice({ name, icon, action }) {
  return (
    <View style={styles.notice}>
      <Card>
        <FeatureRow
          icon={icon}
          title={t(`upgrade.${name}.title`)}
          body={t(`upgrade.${name}.body`)}
        />
      </Card>
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: 12 } });
