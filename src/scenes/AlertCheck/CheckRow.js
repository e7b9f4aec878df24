import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import AlertFixButton from "~/containers/AlertFixButton";
import { t } from "~/i18n";

const SEVERITY_ICONS = {
  none: { name: "check-circle", color: "primary" },
  off: { name: "minus-circle-outline" },
  pending: { name: "dots-horizontal-circle-outline" },
  fault: { name: "alert-circle", color: "error" },
};

export default function CheckRow({ title, description, severity, fix, place }) {
  const icon = (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${t(`alertCheck.severities.${severity}`)}`}
    >
      <Icon {...SEVERITY_ICONS[severity]} />
    </View>
  );

  return (
    <View>
      <ListRow leading={icon} title={title} description={description} />
      {fix && (
        <View style={styles.fix}>
          <AlertFixButton fix={fix} place={place} hint={description} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { alignItems: "flex-start", marginLeft: 36, marginBottom: 12 },
});
