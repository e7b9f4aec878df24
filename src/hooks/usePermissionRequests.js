import { useServices } from "~/services/ServicesContext";
import {
  setLocationPermission,
  setNotificationPermission,
} from "~/stores/phone";

/**
 * Returns functions that show the system prompt while it is available, and
 * open system settings after that.
 */
export default function usePermissionRequests() {
  const { location, push, system } = useServices();

  async function requestPermission(service, storePermission) {
    const { status } = await service.getPermission();
    if (status === "undetermined") {
      storePermission(await service.requestPermission());
    } else {
      await system.openSettings();
    }
  }

  return {
    requestLocation: () => requestPermission(location, setLocationPermission),
    requestNotifications: () =>
      requestPermission(push, setNotificationPermission),
  };
}
