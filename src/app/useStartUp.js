import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";

import { setApiUrl } from "~/network/client";
import { hydrateStores } from "~/stores/persistedStores";
import { FONT_FAMILIES } from "~/theme";

const FONT_FILES = {
  [FONT_FAMILIES.regular]: OpenSans_400Regular,
  [FONT_FAMILIES.semiBold]: OpenSans_600SemiBold,
  [FONT_FAMILIES.bold]: OpenSans_700Bold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

/**
 * Loads fonts and stored data, with no network. On "storageFailed" the app must
 * not start by itself: its first write would replace the unread places.
 */
export default function useStartUp(apiUrl) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storageStatus, setStorageStatus] = useState("loading");
  const status = areFontsLoaded || fontError ? storageStatus : "loading";

  const readStorage = useCallback(async () => {
    setStorageStatus((await hydrateStores()) ? "ready" : "storageFailed");
  }, []);

  useEffect(() => {
    setApiUrl(apiUrl);
    readStorage();
  }, [apiUrl, readStorage]);

  useEffect(() => {
    if (status !== "loading") SplashScreen.hide();
  }, [status]);

  return { status, readStorage, skipStorage: () => setStorageStatus("ready") };
}
