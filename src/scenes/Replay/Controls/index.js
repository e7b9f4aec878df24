import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Figure from "~/components/Figure";
import Slider from "~/components/Slider";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";
import { formatCount } from "~/i18n/formatNumbers";
import { formatStrikeCount, splitClockTime } from "~/i18n/formatStorms";
import { formatClockTime } from "~/i18n/formatTimes";
import { countStrikesUntil } from "~/lib/replay/frames";

import PlaybackButtons from "./PlaybackButtons";
import RateHistogram from "./RateHistogram";

export default function Controls({ strikes, isSampled, timeline, playback }) {
  const { status, timeMs, progress, dispatch } = playback;
  const { digits, meridiem } = splitClockTime(timeMs);
  useAnnouncement(status === "finished" ? t("replay.finished") : null);

  // A screen reader would speak a running time at every frame.
  const spokenTime =
    status === "playing"
      ? t("replay.scrubber.playing")
      : formatClockTime(timeMs);

  return (
    <>
      <View style={styles.row}>
        <View testID="replay-clock">
          <Figure value={digits} suffix={meridiem} />
        </View>
        <PlaybackButtons playback={playback} />
      </View>
      <Caption isTabular>
        {t(isSampled ? "replay.sampledProgress" : "replay.progress", {
          played: formatCount(countStrikesUntil(strikes, timeMs)),
          strikes: formatStrikeCount(strikes.length),
        })}
      </Caption>
      <RateHistogram
        strikes={strikes}
        timeline={timeline}
        progress={progress}
      />
      <View style={styles.scrubber}>
        <Slider
          label={t("replay.scrubber.label")}
          valueText={spokenTime}
          min={0}
          max={1}
          value={progress}
          onSlidingStart={() => dispatch({ type: "startScrub" })}
          onChange={(value) => dispatch({ type: "seek", progress: value })}
          onSlidingComplete={() => dispatch({ type: "endScrub" })}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.axis]}>
        <Caption>{formatClockTime(timeline.startMs)}</Caption>
        <Caption>{formatClockTime(timeline.endMs)}</Caption>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  scrubber: { marginVertical: -8 },
  axis: { pointerEvents: "none" },
});
