import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import queryClient from "~/network/queryClient";
import Crash from "~/scenes/Crash";
import Onboarding from "~/scenes/Onboarding";
import StorageError from "~/scenes/StorageError";
import { ServicesContext } from "~/services/ServicesContext";
import { useSettingsStore } from "~/stores/settings";

import Main from "./Main";
import useSelectedTheme from "./useSelectedTheme";
import useStartUp from "./useStartUp";

/** @param {{services: import("~/services/contracts").Services}} props */
export default function App({ services }) {
  const { status, readStorage, skipStorage } = useStartUp(services.apiUrl);
  const theme = useSelectedTheme();
  const isOnboarded = useSettingsStore((state) => state.onboarded);
  if (status === "loading") return null;

  const Root = isOnboarded ? Main : Onboarding;
  // PaperProvider also provides the safe area insets.
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <PaperProvider theme={theme}>
            <StatusBar style={theme.dark ? "light" : "dark"} />
            <ErrorBoundary FallbackComponent={Crash}>
              {status === "ready" ? (
                <Root />
              ) : (
                <StorageError onRetry={readStorage} onSkip={skipStorage} />
              )}
            </ErrorBoundary>
          </PaperProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
