import { View } from "react-native";
import { create } from "zustand";

import Caption from "~/components/Caption";
import { defineStyles } from "~/theme";

import createFakeStore from "./createFakeStore";

export const useFakeAdsStore = createFakeStore("ads", {
  /** @type {"show" | "fail"} Whether a rewarded ad loads. */
  result: "show",
  hasBanner: false,
});

/** `ad` is the `showRewarded` call that `RewardedAdScreen` shows, if any. */
export const useRewardedAdStore = create(() => ({ ad: null }));

export function describeConsent(hasConsent) {
  return hasConsent ? "Personalized" : "Not personalized";
}

async function showRewarded({ hasConsent }) {
  if (useFakeAdsStore.getState().result === "fail") return false;
  try {
    return await new Promise((resolve, reject) =>
      useRewardedAdStore.setState({ ad: { hasConsent, resolve, reject } }),
    );
  } finally {
    useRewardedAdStore.setState({ ad: null });
  }
}

function Banner({ hasConsent }) {
  const styles = useStyles();
  const hasBanner = useFakeAdsStore((state) => state.hasBanner);
  if (!hasBanner) return null;

  return (
    <View style={styles.banner}>
      <Caption>{`Banner ad · ${describeConsent(hasConsent)}`}</Caption>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  banner: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
}));

/** @type {import("~/services/contracts").AdService} */
export default { isAvailable: true, showRewarded, Banner };
