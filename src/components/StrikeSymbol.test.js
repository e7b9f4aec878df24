import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native-svg";

import SYMBOLS from "~/assets/symbols";
import StrikeSymbol from "~/components/StrikeSymbol";

it("multiplies the size on the map by scale", () => {
  const expectedDp = 2 * SYMBOLS["ground-pos-age5"].sizeDp;

  render(<StrikeSymbol symbol="ground-pos-age5" scale={2} />);

  expect(screen.getByTestId("symbol-ground-pos-age5")).toHaveStyle({
    width: expectedDp,
    height: expectedDp,
  });
});

it("draws the label of a count circle", () => {
  render(<StrikeSymbol symbol="count-1000-age0" />);

  expect(screen.UNSAFE_getByType(Text).props.children).toBe("1k+");
});
