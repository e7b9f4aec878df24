import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import BackHeader from "~/components/BackHeader";
import Screen from "~/components/Screen";
import LocationPrompt from "~/containers/LocationPrompt";
import { t } from "~/i18n";
import { usePlacesStore } from "~/stores/places";
import { updateSettings, useSettingsStore } from "~/stores/settings";
import trackEvent from "~/stores/trackEvent";
import { NIGHT_THEME, useTheme } from "~/theme";

import AimContent from "./AimContent";
import LightningBanner from "./LightningBanner";
import NightModeSwitch from "./NightModeSwitch";

export default function CameraAim({ navigation, route }) {
  const appTheme = useTheme();
  const isNightModeOn = useSettingsStore((state) => state.isNightModeOn);
  const myLocation = usePlacesStore((state) => state.myLocation);
  const hasLocation = myLocation.lat !== null;

  useEffect(() => {
    trackEvent("cameraAimOpened");
  }, []);

  // The lightning warning is in the header, so that it never scrolls out of view.
  const header = (
    <>
      <BackHeader
        title={t("cameraAim.title")}
        onBack={() => navigation.goBack()}
        trailing={
          <NightModeSwitch
            isOn={isNightModeOn}
            onChange={(isOn) => updateSettings({ isNightModeOn: isOn })}
          />
        }
      />
      {hasLocation && <LightningBanner place={myLocation} />}
    </>
  );

  // The status bar and the scroll indicator cannot be red, so night hides them.
  return (
    <ThemeProvider theme={isNightModeOn ? NIGHT_THEME : appTheme}>
      {isNightModeOn && <StatusBar hidden />}
      <Screen header={header} showsVerticalScrollIndicator={!isNightModeOn}>
        {hasLocation ? (
          <AimContent myLocation={myLocation} strike={route.params.strike} />
        ) : (
          <View style={styles.prompt}>
            <LocationPrompt />
          </View>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: "center" },
});
