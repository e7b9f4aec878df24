import BackHeader from "~/components/BackHeader";
import Button from "~/components/Button";
import Screen from "~/components/Screen";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import useWidgetModel from "~/widgets/useWidgetModel";

import Instructions from "./Instructions";
import PlaceChoice from "./PlaceChoice";
import Previews from "./Previews";

export default function Widgets({ navigation }) {
  const { hasWidgets } = useTierLimits();
  const model = useWidgetModel();

  const header = (
    <BackHeader
      title={t("widgets.scene.title")}
      onBack={() => navigation.goBack()}
    />
  );
  const footer = !hasWidgets && (
    <Button
      label={t("widgets.scene.upgrade")}
      onPress={() => navigation.navigate("Upgrade", { reason: "widgets" })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Previews model={model} />
      <PlaceChoice selectedPlace={model.place} />
      <Instructions />
    </Screen>
  );
}
