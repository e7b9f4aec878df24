import EmptyState from "~/components/EmptyState";
import usePermissionRequests from "~/hooks/usePermissionRequests";
import { t } from "~/i18n";
import { usePhoneStore } from "~/stores/phone";

/** Replaces content that needs My Location while it has no coordinates. */
export default function LocationPrompt() {
  const permission = usePhoneStore((state) => state.locationPermission);
  const { requestLocation } = usePermissionRequests();

  if (permission === null || permission === "granted") {
    return (
      <EmptyState
        icon="crosshairs-gps"
        title={t("common.locating.title")}
        body={t("common.locating.body")}
      />
    );
  }
  return (
    <EmptyState
      icon="crosshairs-question"
      title={t("cameraAim.location.title")}
      body={t("cameraAim.location.body")}
      action={{
        label: t(`cameraAim.location.${permission}`),
        onPress: requestLocation,
      }}
    />
  );
}
