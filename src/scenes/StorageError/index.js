import Button from "~/components/Button";
import FailureScreen from "~/components/FailureScreen";
import { t } from "~/i18n";

export default function StorageError({ onRetry, onSkip }) {
  return (
    <FailureScreen
      title={t("common.storageError.title")}
      body={t("common.storageError.body")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button
        mode="dangerText"
        label={t("common.storageError.skip")}
        onPress={onSkip}
      />
    </FailureScreen>
  );
}
