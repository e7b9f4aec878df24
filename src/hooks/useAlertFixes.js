import { useNavigation } from "@react-navigation/native";

import { useServices } from "~/services/ServicesContext";
import { updatePlace } from "~/stores/places";
import { restartAllPollers } from "~/stores/polling";
import { updateSettings } from "~/stores/settings";

import usePermissionRequests from "./usePermissionRequests";

/** Returns a function for each `fix` of an AlertBlocker. Each takes the place. */
export default function useAlertFixes() {
  const navigation = useNavigation();
  const { system } = useServices();
  const { requestLocation, requestNotifications } = usePermissionRequests();

  return {
    requestLocation,
    requestNotifications,
    retryRequests: restartAllPollers,
    openSettings: () => system.openSettings(),
    openUpgrade: () => navigation.navigate("Upgrade", { reason: "places" }),
    enableAlerts: () => updateSettings({ alertsOn: true }),
    enablePlace: ({ id }) => updatePlace(id, { alertsOn: true }),
    editPlace: ({ id }) => navigation.navigate("PlaceEditor", { placeId: id }),
  };
}
