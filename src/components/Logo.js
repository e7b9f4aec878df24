import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "~/theme";
import { BOLT_PATH } from "~/theme/logo";

/** The bolt in its two rings. `children` replace the bolt. */
export default function Logo({ size, children }) {
  const { colors } = useTheme();
  const ringProps = {
    cx: 50,
    cy: 50,
    fill: colors.primary,
    stroke: colors.primary,
  };

  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size }]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...ringProps} r={49} fillOpacity={0.06} strokeOpacity={0.25} />
        <Circle {...ringProps} r={36} fillOpacity={0.1} strokeWidth={2} />
        {!children && (
          <Path
            d={BOLT_PATH}
            fill={colors.bolt}
            stroke={colors.bolt}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: "center", justifyContent: "center" },
});
