import { ScrollView, useWindowDimensions, View } from "react-native";

import Caption from "~/components/Caption";
import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { defineStyles } from "~/theme";

import DevPanel from "../DevPanel";
import fakes from "../fakes";
import PreviewMap from "../PreviewMap";
import PhoneFrame from "./PhoneFrame";
import SystemScreens from "./SystemScreens";
import DevApp from "../shell/DevApp";
import { API_URL } from "../shell/devServer";

const MIN_PANEL_WINDOW_DP = 840;

const services = { ...fakes, Map: PreviewMap, apiUrl: API_URL };

function SidePanel() {
  const styles = useStyles();
  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      style={styles.panel}
      contentContainerStyle={styles.panelContent}
    >
      <View style={styles.header}>
        <Logo size={52} />
        <View style={styles.title}>
          <Text role="heading" variant="headlineMedium">
            Dev panel
          </Text>
          <Caption>{`Controls the fake phone and the dev server at ${API_URL}`}</Caption>
        </View>
      </View>
      <DevPanel />
    </ScrollView>
  );
}

/** The browser preview, in which every service is a fake. */
export default function BrowserRoot() {
  const styles = useStyles();
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_DP;

  return (
    <View style={styles.page}>
      <PhoneFrame hasBezel={hasPanel}>
        <DevApp services={services}>
          <SystemScreens />
        </DevApp>
      </PhoneFrame>
      {hasPanel && <SidePanel />}
    </View>
  );
}

const useStyles = defineStyles(({ colors, dark }) => ({
  page: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    backgroundColor: colors.background,
    // For the browser's scroll bars.
    colorScheme: dark ? "dark" : "light",
  },
  panel: { flex: 1, maxWidth: 880 },
  panelContent: { gap: 16, padding: 24, paddingLeft: 8 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
}));
