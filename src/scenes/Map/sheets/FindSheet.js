import { useNavigation } from "@react-navigation/native";

import DividedList from "~/components/DividedList";
import Icon from "~/components/Icon";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Sheet from "~/components/Sheet";
import { t } from "~/i18n";
import { formatCurrent } from "~/i18n/formatNumbers";
import findStrongestStrike from "~/lib/strikes/findStrongestStrike";
import trackEvent from "~/stores/trackEvent";

function FindRow({ icon, ...props }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={props.onPress && <Icon name="chevron-right" />}
      {...props}
    />
  );
}

function describeStrongest(strike, { all, status }) {
  if (strike) {
    const name = t(`common.strikeName.${strike.type}.${strike.polarity}`);
    return `${formatCurrent(strike.peakCurrentKA)} · ${name}`;
  }
  if (all.length > 0) return t("map.find.strongest.filtered");
  return t(
    status === "live"
      ? "map.find.strongest.empty"
      : "map.find.strongest.notLive",
  );
}

export default function FindSheet({
  strikesInView,
  onSelectStrike,
  onOpenSheet,
  onClose,
}) {
  const navigation = useNavigation();
  const strongestStrike = findStrongestStrike(strikesInView.matching);

  function handleStrongest() {
    trackEvent("findUsed");
    onSelectStrike(strongestStrike);
  }

  function handleHistory() {
    onClose();
    navigation.navigate("History");
  }

  return (
    <Sheet title={t("map.toolbar.find.label")} onClose={onClose}>
      <DividedList>
        <FindRow
          icon="lightning-bolt"
          title={t("map.find.strongest.title")}
          description={describeStrongest(strongestStrike, strikesInView)}
          onPress={strongestStrike && handleStrongest}
        />
        <FindRow
          icon="camera-outline"
          title={t("map.find.sprites.title")}
          description={t("map.find.sprites.body")}
          onPress={() => onOpenSheet("sprites")}
        />
        <FindRow
          icon="chart-bar"
          title={t("map.find.history.title")}
          description={t("map.find.history.body")}
          onPress={handleHistory}
        />
      </DividedList>
    </Sheet>
  );
}
