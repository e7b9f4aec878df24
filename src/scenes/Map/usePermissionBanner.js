import usePermissionRequests from "~/hooks/usePermissionRequests";
import { t } from "~/i18n";
import { usePhoneStore } from "~/stores/phone";
import { useSettingsStore } from "~/stores/settings";

const isMissing = (permission) =>
  ["undetermined", "blocked"].includes(permission);

/** One banner for both permissions, which leaves room for "Zoom in". */
export default function usePermissionBanner(place) {
  const { locationPermission, notificationPermission } = usePhoneStore();
  const alertsOn = useSettingsStore((state) => state.alertsOn);
  const { requestLocation, requestNotifications } = usePermissionRequests();
  // Without a reference point, the card itself asks for location.
  const isLocationOff = place
    ? isMissing(locationPermission)
    : locationPermission === "blocked";

  if (alertsOn && isMissing(notificationPermission)) {
    return {
      icon: "bell-off-outline",
      message: t(
        `map.banners.${isLocationOff ? "bothPermissions" : "notifications"}`,
      ),
      action: {
        label: t(`map.banners.${notificationPermission}`),
        onPress: requestNotifications,
      },
    };
  }
  if (!isLocationOff) return null;
  return {
    icon: "crosshairs-off",
    message: t("map.banners.location"),
    action: {
      label: t(`map.banners.${locationPermission}`),
      onPress: requestLocation,
    },
  };
}
