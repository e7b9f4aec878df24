import { View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

const BUTTONS_BY_STATUS = {
  playing: { icon: "pause", labelKey: "replay.pause", type: "pause" },
  suspended: { icon: "pause", labelKey: "replay.pause", type: "pause" },
  paused: { icon: "play", labelKey: "replay.play", type: "play" },
  finished: { icon: "replay", labelKey: "replay.playAgain", type: "play" },
};

export default function PlaybackButtons({ playback }) {
  const styles = useStyles();
  const { status, speed, dispatch } = playback;
  const { icon, labelKey, type } = BUTTONS_BY_STATUS[status];

  return (
    <View style={styles.buttons}>
      <Touchable
        aria-label={t("replay.speed.label", { speed })}
        accessibilityHint={t("replay.speed.hint")}
        onPress={() => dispatch({ type: "cycleSpeed" })}
        style={styles.speedButton}
      >
        <Text variant="labelMedium">{t("replay.speed.value", { speed })}</Text>
      </Touchable>
      <IconButton
        icon={icon}
        size={28}
        color="onPrimary"
        label={t(labelKey)}
        onPress={() => dispatch({ type })}
        style={styles.playButton}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  buttons: { flexDirection: "row", alignItems: "center", gap: 8 },
  speedButton: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 56,
    paddingHorizontal: 8,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  playButton: {
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: colors.primary,
  },
}));
