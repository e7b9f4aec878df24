import { FlexWidget } from "react-native-android-widget";

import Header from "./Header";
import Label from "./Label";
import StrikeSummary from "./StrikeSummary";

function Message({ message, colors }) {
  return (
    <FlexWidget>
      <Label
        text={message.headline}
        color={colors.onSurface}
        fontSize={18}
        fontWeight="bold"
        maxLines={2}
      />
      <Label
        text={message.detail}
        color={colors.onSurfaceVariant}
        maxLines={2}
      />
    </FlexWidget>
  );
}

/**
 * The library calls these components as plain functions: they can use no hooks
 * and no fragments, and cannot return null.
 *
 * @param {{view: import("../types").WidgetView, size: "small" | "medium", colors}} props
 */
export default function StrikeWidget({ view, size, colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={view.spokenText}
      style={{ ...styles.widget, backgroundColor: colors.surface }}
    >
      <Header view={view} size={size} colors={colors} />
      <FlexWidget style={styles.body}>
        {view.strike ? (
          <StrikeSummary view={view} size={size} colors={colors} />
        ) : (
          <Message message={view.message} colors={colors} />
        )}
      </FlexWidget>
      {view.footer && (
        <Label
          text={view.footer}
          color={colors.onSurfaceVariant}
          fontSize={11}
          maxLines={2}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: "match_parent",
    height: "match_parent",
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 22,
  },
  // It takes the remaining height, so a short widget never loses its footer.
  body: { flex: 1, height: 0, width: "match_parent", justifyContent: "center" },
};
