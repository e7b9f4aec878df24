import { useRoute } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import RecenterButton from "~/components/RecenterButton";
import getTimeline from "~/lib/replay/getTimeline";

import Controls from "./Controls";
import ControlsSkeleton from "./ControlsSkeleton";
import Header from "./Header";
import LoadError from "./LoadError";
import Panel from "./Panel";
import ReplayMap from "./ReplayMap";
import useFrameTime from "./useFrameTime";
import usePlayback from "./usePlayback";
import useReplayUsage from "./useReplayUsage";
import useReplayViewport from "./useReplayViewport";
import useStormStrikes from "./useStormStrikes";

/** The `place` param is a copy, so a move of My Location changes no replay. */
export default function Replay() {
  const { place, storm } = useRoute().params;
  const insets = useSafeAreaInsets();
  const viewport = useReplayViewport(place);
  const { loadStatus, strikes, isSampled, reloadStrikes } = useStormStrikes(
    place,
    storm,
  );
  const isLoaded = loadStatus === "loaded";
  const { hasFreeReplay } = useReplayUsage(isLoaded);
  const timeline = useMemo(() => getTimeline(storm), [storm]);
  const playback = usePlayback(timeline, isLoaded);
  const frameTimeMs = useFrameTime(playback.timeMs);

  return (
    <View style={styles.fill}>
      <ReplayMap
        place={place}
        strikes={strikes}
        timeMs={frameTimeMs}
        viewport={viewport}
      />
      <View
        onLayout={viewport.handleTopLayout}
        style={[styles.header, { paddingTop: insets.top + 8 }]}
      >
        <Header
          place={place}
          storm={storm}
          onOpenKey={() => playback.dispatch({ type: "pause" })}
        />
      </View>
      <RecenterButton
        style={styles.recenterButton}
        place={place}
        onPress={viewport.resetCamera}
      />
      <Panel onLayout={viewport.handleBottomLayout}>
        {loadStatus === "loading" && <ControlsSkeleton />}
        {["failed", "expired"].includes(loadStatus) && (
          <LoadError
            loadStatus={loadStatus}
            hasFreeReplay={hasFreeReplay}
            onRetry={reloadStrikes}
          />
        )}
        {isLoaded && (
          <Controls
            strikes={strikes}
            isSampled={isSampled}
            timeline={timeline}
            playback={playback}
          />
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  recenterButton: {
    alignSelf: "flex-end",
    marginTop: "auto",
    marginRight: 12,
    marginBottom: 8,
  },
  header: { paddingHorizontal: 12 },
});
