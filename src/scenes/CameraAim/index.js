import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ThemeProvider } from "react-native-paper";

import BackHeader from "~/components/BackHeader";
import Screen from "~/components/Screen";
import { t } from "~/i18n";
import { usePlacesStore } from "~/stores/places";
import { updateSettings, useSettingsStore } from "~/stores/settings";
import trackEvent from "~/stores/trackEvent";
import { NIGHT_THEME, useTheme } from "~/theme";

import AimContent from "./AimContent";
import LocationPrompt from "./LocationPrompt";
import NightModeSwitch from "./NightModeSwitch";

export default function CameraAim({ navigation, route }) {
  const appTheme = useTheme();
  const isNightModeOn = useSettingsStore((state) => state.isNightModeOn);
  const myLocation = usePlacesStore((state) => state.myLocation);

  useEffect(() => {
    trackEvent("cameraAimOpened");
  }, []);

  const header = (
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
  );

  // The status bar and the scroll indicator cannot be red, so night hides them.
  return (
    <ThemeProvider theme={isNightModeOn ? NIGHT_THEME : appTheme}>
      {isNightModeOn && <StatusBar hidden />}
      <Screen header={header} showsVerticalScrollIndicator={!isNightModeOn}>
        {myLocation.lat === null ? (
          <LocationPrompt />
        ) : (
          <AimContent myLocation={myLocation} strike={route.params.strike} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
