import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { enableScreens } from "react-native-screens";

import About from "~/scenes/About";
import AlertCheck from "~/scenes/AlertCheck";
import AlertLog from "~/scenes/AlertLog";
import CameraAim from "~/scenes/CameraAim";
import History from "~/scenes/History";
import MapScene from "~/scenes/Map";
import PlaceEditor from "~/scenes/PlaceEditor";
import Places from "~/scenes/Places";
import Replay from "~/scenes/Replay";
import Settings from "~/scenes/Settings";
import Upgrade from "~/scenes/Upgrade";
import Widgets from "~/scenes/Widgets";

import TabBar from "./TabBar";

// react-native-screens hides an inactive route with `display: "none"`, and iOS
// then destroys its native views, the map and its camera included.
enableScreens(false);

const Tab = createBottomTabNavigator();

/** A tab route stays mounted, which would keep form text and sensors alive. */
function UnmountOnBlur({ children }) {
  return useIsFocused() ? children : null;
}

/** Four tabs. The other screens are routes of the same navigator with no tab. */
export default function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      // On Android, re-attaching the map's screen re-adds every marker.
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScene} />
      <Tab.Screen name="History" component={History} />
      <Tab.Screen name="Places" component={Places} />
      <Tab.Screen name="Settings" component={Settings} />
      <Tab.Group
        screenLayout={({ children }) => (
          <UnmountOnBlur>{children}</UnmountOnBlur>
        )}
      >
        <Tab.Screen name="About" component={About} />
        <Tab.Screen name="AlertCheck" component={AlertCheck} />
        <Tab.Screen name="AlertLog" component={AlertLog} />
        <Tab.Screen name="CameraAim" component={CameraAim} />
        <Tab.Screen name="PlaceEditor" component={PlaceEditor} />
        <Tab.Screen name="Replay" component={Replay} />
        <Tab.Screen name="Upgrade" component={Upgrade} />
        <Tab.Screen name="Widgets" component={Widgets} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
