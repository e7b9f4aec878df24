import { View } from "react-native";

import { formatDirection } from "~/i18n/formatNumbers";
import { defineStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** An arrow at `bearingDeg` on a dial with north at the top, like the map. */
export default function DirectionDial({ bearingDeg, color = "warning" }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dial}>
      <Text
        variant="labelSmall"
        color="onSurfaceVariant"
        allowFontScaling={false}
        style={styles.north}
      >
        {formatDirection(0)}
      </Text>
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <Icon name="navigation" size={34} color={color} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  dial: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 30,
    backgroundColor: colors.surfaceVariant,
  },
  north: { position: "absolute", top: 0, fontSize: 9 },
}));
