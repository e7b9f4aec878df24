import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";

/** Calls `onBack` in place of the default action of Android's back button. */
export default function useAndroidBack(onBack) {
  const handleBack = useLatestCallback(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handleBack]);
}
