import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { Portal } from "react-native-paper";

import { useTheme } from "~/theme";

import PlaceLinks from "./PlaceLinks";
import Tabs from "./Tabs";

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export default function Navigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  // The portal host is inside the container so that sheets can navigate.
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Portal.Host>
        <Tabs />
      </Portal.Host>
      {isReady && <PlaceLinks />}
    </NavigationContainer>
  );
}
