import { StyleSheet, View } from "react-native";

import App from "~/app";

import NotificationBanner from "./NotificationBanner";
import RewardedAdScreen from "../fakes/RewardedAdScreen";

/** The app under the fakes' own views. `children` are further overlays. */
export default function DevApp({ services, children }) {
  return (
    <View style={styles.screen}>
      <App services={services} />
      <RewardedAdScreen />
      {children}
      <NotificationBanner />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
