import openColor from "open-color";

/** One colour per age band, newest first. The same in every theme. */
export const AGE_COLORS = [
  openColor.yellow[2],
  openColor.yellow[5],
  openColor.orange[6],
  openColor.red[8],
  openColor.grape[8],
];
export const STALE_COLOR = "#6b7688";
export const OUTLINE_COLOR = "#0b1220";
export const EDGE_COLOR = openColor.white;
export const USER_DOT_COLOR = openColor.blue[6];
