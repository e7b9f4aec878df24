import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatAngle } from "~/i18n/formatMeasurements";
import { formatBearing } from "~/i18n/formatNumbers";

const ICONS = {
  left: "rotate-left",
  right: "rotate-right",
  aligned: "check",
  onTarget: "target",
};

function describeHeading({ headingDeg, isRaised, isTrueNorth }) {
  return t(`cameraAim.heading.${isRaised ? "camera" : "topEdge"}`, {
    heading: formatBearing(headingDeg),
    north: t(`cameraAim.heading.${isTrueNorth ? "true" : "magnetic"}`),
  });
}

function describeTurn(pose, guidance) {
  if (!pose) {
    return {
      icon: "compass-outline",
      title: t("cameraAim.turn.waiting"),
      note: t("cameraAim.turn.waitingNote"),
    };
  }
  const instruction = guidance.isOnTarget ? "onTarget" : guidance.turn;
  const angle = formatAngle(Math.abs(guidance.turnDeg));
  return {
    icon: ICONS[instruction],
    title: t(`cameraAim.turn.${instruction}`, { angle }),
    note: describeHeading(pose),
  };
}

export default function TurnGuidance({ pose, guidance }) {
  const { icon, title, note } = describeTurn(pose, guidance);
  const color = guidance?.isOnTarget ? "primary" : "onSurface";

  return (
    <View accessible>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={color} />
        <Text
          variant="headlineMedium"
          color={color}
          isTabular
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Caption isCentered isTabular>
        {note}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  title: { flexShrink: 1 },
});
