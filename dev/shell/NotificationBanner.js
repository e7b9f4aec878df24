import { useEffect, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shallow } from "zustand/shallow";

import appIcon from "~/assets/icons/app.png";
import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { SECOND_MS } from "~/lib/time/durations";
import { useTheme } from "~/theme";

import { tapPush, useSentPushes } from "./pushes";
import { useFakeConnectivityStore } from "../fakes/connectivity";
import { useFakePushStore } from "../fakes/push";

const DISPLAY_DURATION_MS = 10 * SECOND_MS;

/** Hands each new push to the fake push service, and returns it for a while. */
function useDeliveredPush() {
  const latestPush = useSentPushes().data?.[0];
  const isOnline = useFakeConnectivityStore((state) => state.isOnline);
  const [push, setPush] = useState(null);

  useEffect(() => {
    const { lastPush } = useFakePushStore.getState();
    if (!isOnline || !latestPush || shallow(latestPush, lastPush)) return;
    useFakePushStore.setState({ lastPush: latestPush });
    setPush(latestPush);
  }, [latestPush, isOnline]);

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(() => setPush(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  return { push, dismissPush: () => setPush(null) };
}

/** Shows a push over the app, as the operating system would. */
export default function NotificationBanner() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { push, dismissPush } = useDeliveredPush();
  if (!push) return null;

  function handlePress() {
    dismissPush();
    tapPush(push);
  }

  const frameStyle = {
    top: insets.top,
    backgroundColor: colors.inverseSurface,
  };
  return (
    <Card isFloating style={[styles.banner, frameStyle]}>
      <Touchable
        testID="notification"
        onPress={handlePress}
        style={styles.content}
      >
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <View style={styles.text}>
          <Text variant="titleSmall" color="inverseOnSurface">
            {push.title}
          </Text>
          <Text variant="bodySmall" color="inverseOnSurface">
            {push.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        size={18}
        color="inverseOnSurface"
        label="Dismiss notification"
        onPress={dismissPush}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: 6,
    right: 6,
    flexDirection: "row",
    marginTop: 4,
    padding: 0,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  icon: { width: 40, height: 40, borderRadius: 10 },
  text: { flex: 1 },
});
