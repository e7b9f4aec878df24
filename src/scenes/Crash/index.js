import Button from "~/components/Button";
import FailureScreen from "~/components/FailureScreen";
import { t } from "~/i18n";

export default function Crash({ resetError }) {
  return (
    <FailureScreen
      title={t("common.crash.title")}
      body={t("common.crash.body")}
    >
      <Button label={t("common.crash.restart")} onPress={resetError} />
    </FailureScreen>
  );
}
