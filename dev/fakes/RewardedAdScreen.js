import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import useAndroidBack from "~/components/useAndroidBack";
import { DARK_THEME } from "~/theme";

import { describeConsent, useRewardedAdStore } from "./ads";

function RewardedAd({ hasConsent, resolve, reject }) {
  useAndroidBack(() => resolve(false));

  return (
    <View aria-modal style={styles.screen}>
      <EmptyState
        icon="play-circle-outline"
        title="Rewarded ad"
        body={describeConsent(hasConsent)}
      />
      <Button label="Finish ad" onPress={() => resolve(true)} />
      <Button mode="tonal" label="Dismiss ad" onPress={() => resolve(false)} />
      <Button
        mode="dangerText"
        label="Fail ad"
        onPress={() => reject(new Error("Fake rewarded ad failed"))}
      />
    </View>
  );
}

/** The fake's full-screen ad. Mount it after `<App>`; it needs no provider. */
export default function RewardedAdScreen() {
  const ad = useRewardedAdStore((state) => state.ad);
  if (!ad) return null;

  return (
    <ThemeProvider theme={DARK_THEME}>
      <RewardedAd {...ad} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: "center",
    gap: 8,
    padding: 24,
    backgroundColor: DARK_THEME.colors.background,
  },
});
