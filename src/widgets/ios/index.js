import { createWidget } from "expo-widgets";

import widgetNames from "../widgetNames.json";
import buildTimeline from "./buildTimeline";
import StrikeWidget from "./StrikeWidget";

const widget = createWidget(widgetNames.ios, StrikeWidget);

export async function drawWidgets(model) {
  widget.updateTimeline(buildTimeline(model, Date.now()));
}
