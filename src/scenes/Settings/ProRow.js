import { View } from "react-native";

import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

/** A row for a feature that the user's tier lacks. Takes the props of `ListRow`. */
export default function ProRow(props) {
  const styles = useStyles();
  const badge = (
    <View style={styles.badge}>
      <Text variant="labelMedium" color="primary">
        {t("common.pro")}
      </Text>
    </View>
  );
  return <ListRow trailing={badge} {...props} />;
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 24,
    backgroundColor: colors.primaryContainer,
  },
}));
