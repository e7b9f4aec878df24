import { FlexWidget } from "react-native-android-widget";

import { formatDirection } from "~/i18n/formatNumbers";

import Icon from "./Icon";
import Label from "./Label";

/** It shows the strike's clock time, because an age in a bitmap cannot tick. */
export default function StrikeSummary({ view, size, colors }) {
  const { strike, caveat } = view;
  const color = colors[strike.color];

  return (
    <FlexWidget style={styles.row}>
      <FlexWidget style={styles.text}>
        <FlexWidget style={styles.figure}>
          <Label
            text={strike.distance}
            color={color}
            fontSize={32}
            fontWeight="bold"
          />
          <Label text={` ${strike[size].suffix}`} color={color} fontSize={17} />
        </FlexWidget>
        <Label text={strike[size].detail} color={colors.onSurfaceVariant} />
        {caveat && (
          <Label
            text={caveat.text}
            color={colors[caveat.color]}
            fontWeight="500"
          />
        )}
      </FlexWidget>
      {size === "medium" && (
        <FlexWidget
          style={{ ...styles.dial, backgroundColor: colors.surfaceVariant }}
        >
          <Label
            text={formatDirection(0)}
            color={colors.onSurfaceVariant}
            fontSize={9}
            style={styles.north}
          />
          <Icon
            name="arrow"
            sizeDp={32}
            color={colors[view.accentColor]}
            rotationDeg={strike.bearingDeg}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  row: { width: "match_parent", flexDirection: "row", alignItems: "center" },
  text: { flex: 1, width: 0 },
  // A horizontal LinearLayout aligns its texts by their baselines.
  figure: { flexDirection: "row" },
  dial: { width: 60, height: 60, alignItems: "center", borderRadius: 30 },
  north: { height: 14 },
};
