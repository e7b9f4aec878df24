import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { ThemeProvider } from "react-native-paper";

import useSelectedTheme from "~/app/useSelectedTheme";

// The dev server is reachable on a computer with no internet connection.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

/** Provides the app's theme and a query cache to the tools around the app. */
export default function DevProviders({ children }) {
  const theme = useSelectedTheme();
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </QueryClientProvider>
  );
}
