import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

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

/** Returns true once fonts and stored data are loaded. It uses no network. */
export default function useStartUp(apiUrl) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isHydrated, setIsHydrated] = useState(false);
  const isReady = isHydrated && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    setApiUrl(apiUrl);
    hydrateStores().then(() => setIsHydrated(true));
  }, [apiUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
