import { HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  background,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  offset,
  padding,
  rotationEffect,
  shapes,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel compiles this function to a string that the widget extension evaluates.
 * It can use its arguments and @expo/ui, but no module variable and no syntax
 * that needs a Babel helper, such as array spread. The extension drops a nested
 * Text and applies a Text's modifiers twice, so padding and offsets go on stacks.
 *
 * @param {{view?: import("../types").WidgetView, labels, palettes}} props
 */
export default function StrikeWidget(props, environment) {
  "widget";
  const { view, labels, palettes } = props;
  // The system's placeholder has empty props.
  if (!view) return <Image systemName="bolt.fill" />;

  const { strike, message, caveat } = view;
  const size = environment.widgetFamily === "systemSmall" ? "small" : "medium";
  const colors = palettes[environment.colorScheme] || palettes.dark;
  const symbols = {
    bolt: "bolt.fill",
    radar: "dot.radiowaves.left.and.right",
    alert: "exclamationmark.circle",
  };

  function getBackground(color, shape) {
    // A tinted Home Screen draws fills in the color of the text.
    const isTinted = ["accented", "vibrant"].includes(
      environment.widgetRenderingMode,
    );
    return background(isTinted ? "clear" : colors[color], shape);
  }

  function getTextModifiers(style) {
    return [
      font({ size: style.size || 12, weight: style.weight || "regular" }),
      foregroundStyle(colors[style.color || "onSurfaceVariant"]),
      lineLimit(style.lineCount || 1),
    ];
  }

  function renderText(text, style) {
    return <Text modifiers={getTextModifiers(style || {})}>{text}</Text>;
  }

  const accentColor = colors[view.accentColor];
  const header = (
    <HStack spacing={5}>
      <Image systemName={symbols[view.icon]} size={12} color={accentColor} />
      {renderText(view.title, { size: 14, weight: "bold", color: "onSurface" })}
      <Spacer minLength={0} />
      {size === "medium" && view.badge && (
        <HStack
          modifiers={[
            fixedSize({ horizontal: true, vertical: true }),
            padding({ horizontal: 10, vertical: 4 }),
            getBackground("warningContainer", shapes.capsule()),
          ]}
        >
          {renderText(view.badge, { weight: "semibold", color: "warning" })}
        </HStack>
      )}
    </HStack>
  );

  const age = strike && strike.phoneTimeMs && (
    <HStack spacing={3}>
      {renderText(labels.age)}
      <Text
        date={new Date(strike.phoneTimeMs)}
        dateStyle="relative"
        modifiers={getTextModifiers({})}
      />
    </HStack>
  );

  const summary = strike ? (
    <VStack alignment="leading" spacing={0}>
      <HStack alignment="firstTextBaseline" spacing={4}>
        {renderText(strike.distance, {
          size: 30,
          weight: "bold",
          color: strike.color,
        })}
        {renderText(strike[size].suffix, { size: 17, color: strike.color })}
      </HStack>
      <HStack spacing={8}>
        {renderText(strike[size].detail)}
        {size === "medium" && age}
      </HStack>
      {size === "small" && age}
      {caveat &&
        renderText(caveat.text, { weight: "semibold", color: caveat.color })}
    </VStack>
  ) : (
    <VStack alignment="leading" spacing={2}>
      {renderText(message.headline, {
        size: 18,
        weight: "bold",
        color: "onSurface",
        lineCount: 2,
      })}
      {renderText(message.detail, { lineCount: 2 })}
    </VStack>
  );

  const dial = size === "medium" && strike && (
    <ZStack
      modifiers={[
        frame({ width: 60, height: 60 }),
        getBackground("surfaceVariant", shapes.circle()),
      ]}
    >
      <HStack modifiers={[offset({ y: -23 })]}>
        {renderText(labels.north, { size: 9, weight: "semibold" })}
      </HStack>
      <Image
        systemName="location.north.fill"
        color={accentColor}
        modifiers={[rotationEffect(strike.bearingDeg)]}
      />
    </ZStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ horizontal: 14, vertical: 12 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        getBackground("surface"),
        widgetURL(view.url),
      ]}
    >
      {header}
      <HStack spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
        {summary}
        <Spacer minLength={0} />
        {dial}
      </HStack>
      {renderText(view.footer, { size: 11, lineCount: 2 })}
    </VStack>
  );
}
