import { useMutation } from "@tanstack/react-query";

import ConfirmDialog from "~/components/ConfirmDialog";
import { t } from "~/i18n";
import { useServices } from "~/services/ServicesContext";

import deleteUserData from "./deleteUserData";

export default function DeleteDataDialog({ onClose }) {
  const services = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => deleteUserData(services),
    // Offline it must fail now, not wait and delete later.
    networkMode: "always",
  });

  return (
    <ConfirmDialog
      title={t("settings.deletion.title")}
      body={t("settings.deletion.body")}
      confirmLabel={t(
        isPending ? "settings.deletion.pending" : "settings.deletion.confirm",
      )}
      errorMessage={isError && t("settings.deletion.failed")}
      isPending={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    />
  );
}
