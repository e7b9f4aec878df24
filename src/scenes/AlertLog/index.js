import BackHeader from "~/components/BackHeader";
import Button from "~/components/Button";
import Screen from "~/components/Screen";
import { t } from "~/i18n";
import { useServices } from "~/services/ServicesContext";

import formatAlertLog from "./formatAlertLog";
import LogContent from "./LogContent";
import useAlertLog from "./useAlertLog";

export default function AlertLog({ navigation }) {
  const { system } = useServices();
  const query = useAlertLog();
  const hasEvents = query.isSuccess && query.data.length > 0;

  const header = (
    <BackHeader title={t("alertLog.title")} onBack={navigation.goBack} />
  );
  const footer = hasEvents && (
    <Button
      icon="share-variant"
      label={t("alertLog.share")}
      accessibilityHint={t("alertLog.shareHint")}
      onPress={() => system.shareText(formatAlertLog(query.data))}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <LogContent query={query} />
    </Screen>
  );
}
