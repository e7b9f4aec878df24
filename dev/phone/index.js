import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import DevPanel from "../DevPanel";
import services from "./services";
import fakeLocation, { useFakeLocationStore } from "../fakes/location";
import DevApp from "../shell/DevApp";
import OverlayScreen from "../shell/OverlayScreen";

const PANEL_TITLE = "Dev panel";

const servicesWithFakeLocation = { ...services, location: fakeLocation };

/** A development build, in which push, billing and ads are fakes. */
export default function PhoneRoot() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isLocationFake = useFakeLocationStore((state) => state.isUsedOnPhone);

  useEffect(() => {
    const callback = () => setIsPanelOpen(true);
    registerDevMenuItems([
      { name: PANEL_TITLE, callback, shouldCollapse: true },
    ]);
  }, []);

  return (
    <SafeAreaProvider>
      <DevApp services={isLocationFake ? servicesWithFakeLocation : services}>
        {isPanelOpen && (
          <OverlayScreen
            title={PANEL_TITLE}
            onClose={() => setIsPanelOpen(false)}
          >
            <DevPanel isOnPhone />
          </OverlayScreen>
        )}
      </DevApp>
    </SafeAreaProvider>
  );
}
