import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import useAddPlace from "~/hooks/useAddPlace";
import usePermissionRequests from "~/hooks/usePermissionRequests";
import { t } from "~/i18n";
import { usePhoneStore } from "~/stores/phone";

export default function NoPlace() {
  const isLocating = usePhoneStore(
    (state) => state.locationPermission === "granted",
  );
  const { requestLocation } = usePermissionRequests();
  const openNewPlace = useAddPlace();
  const textKey = isLocating ? "common.locating" : "history.noPlace";

  return (
    <>
      <Card>
        <EmptyState
          icon={isLocating ? "crosshairs-question" : "chart-bar"}
          title={t(`${textKey}.title`)}
          body={t(`${textKey}.body`)}
        />
      </Card>
      {!isLocating && (
        <Button
          icon="crosshairs-gps"
          label={t("common.useLocation")}
          onPress={requestLocation}
        />
      )}
      <Button
        mode="tonal"
        icon="plus"
        label={t("common.addPlace")}
        onPress={() => openNewPlace()}
      />
    </>
  );
}
