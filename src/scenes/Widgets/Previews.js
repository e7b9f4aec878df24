import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import buildWidgetView from "~/widgets/buildWidgetView";

import Preview from "./Preview";

/** Both sizes, with the live data of `model`. */
export default function Previews({ model }) {
  const phoneTimeMs = useServerNow() - model.clockOffsetMs;
  const view = buildWidgetView(model, phoneTimeMs);

  return (
    <>
      <Preview size="medium" view={view} phoneTimeMs={phoneTimeMs} />
      <View style={styles.row}>
        <Preview size="small" view={view} phoneTimeMs={phoneTimeMs} />
        <Caption style={styles.note}>{t("widgets.scene.refreshNote")}</Caption>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
  note: { flex: 1 },
});
