import Svg, { Circle, Path, Text } from "react-native-svg";

import STRIKE_SHAPES from "~/lib/symbols/strikeShapes";
import { FONT_FAMILIES } from "~/theme";

function Label({ text, ...attributes }) {
  return (
    <Text {...attributes} fontFamily={FONT_FAMILIES.bold} textAnchor="middle">
      {text}
    </Text>
  );
}

const COMPONENTS_BY_TAG = { circle: Circle, path: Path, text: Label };

/**
 * Draws a strike symbol or a count circle at `scale` times its size on the
 * map. It is decorative: the text beside it carries the meaning.
 *
 * @param {{symbol: string, scale?: number}} props
 */
export default function StrikeSymbol({ symbol, scale = 1 }) {
  const { sizeDp, elements } = STRIKE_SHAPES[symbol];

  return (
    <Svg
      testID={`symbol-${symbol}`}
      width={sizeDp * scale}
      height={sizeDp * scale}
      viewBox={`${-sizeDp / 2} ${-sizeDp / 2} ${sizeDp} ${sizeDp}`}
    >
      {elements.map(({ tag, ...attributes }, index) => {
        const Element = COMPONENTS_BY_TAG[tag];
        return <Element key={index} {...attributes} />;
      })}
    </Svg>
  );
}
