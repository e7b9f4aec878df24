import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";

import buildWidgetView from "../buildWidgetView";
import { readModel } from "../modelStorage";
import widgetNames from "../widgetNames.json";
import StrikeWidget from "./StrikeWidget";

// Either widget can be resized, so the width selects the layout.
const MIN_MEDIUM_WIDTH_DP = 240;

function renderModel(model, { width }) {
  const view = buildWidgetView(model, Date.now());
  const size = width < MIN_MEDIUM_WIDTH_DP ? "small" : "medium";
  return {
    light: <StrikeWidget view={view} size={size} colors={LIGHT_PALETTE} />,
    dark: <StrikeWidget view={view} size={size} colors={DARK_PALETTE} />,
  };
}

export async function drawWidgets(model) {
  await Promise.all(
    Object.values(widgetNames.android).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderModel(model, widgetInfo),
      }),
    ),
  );
}

/** Handles the launcher's events: a widget was added, resized or is due. */
export function registerUpdateHandler(refreshWidgets) {
  registerWidgetTaskHandler(
    async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === "WIDGET_DELETED") return;
      // A new widget is invisible until it is drawn, so this precedes the request.
      renderWidget(renderModel(await readModel(), widgetInfo));
      await refreshWidgets();
    },
  );
}
