import { fileURLToPath } from "node:url";
import openGazetteer from "../src/gazetteer/openGazetteer.js";

const DEFAULT_PATH = fileURLToPath(
  new URL("../data/dev-gazetteer.sqlite", import.meta.url),
);
const ROADS_PATH = fileURLToPath(new URL("tampaRoads.json", import.meta.url));

/** Opens a gazetteer that also holds the approximate Tampa Bay roads. Delete its file to rebuild it. */
export default function openDevGazetteer({ logger }) {
  return openGazetteer({
    path: process.env.GAZETTEER_PATH || DEFAULT_PATH,
    streetFiles: [ROADS_PATH],
    logger,
  });
}
