export const CAMERA_ANIMATION_MS = 500;
export const CIRCLE_STROKE_WIDTH_DP = 1.5;
export const LINE_WIDTH_DP = 1.5;
export const MAX_ZOOM_LEVEL = 17;
