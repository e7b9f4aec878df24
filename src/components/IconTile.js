import { View } from "react-native";

import { defineStyles } from "~/theme";

import Icon from "./Icon";

export default function IconTile({ icon }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="primary" />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
}));
