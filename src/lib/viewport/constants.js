export const NO_PADDING = { top: 0, bottom: 0 };
