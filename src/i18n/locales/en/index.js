import about from "./about.json";
import alertCheck from "./alertCheck.json";
import alertLog from "./alertLog.json";
import cameraAim from "./cameraAim.json";
import common from "./common.json";
import history from "./history.json";
import map from "./map.json";
import onboarding from "./onboarding.json";
import placeEditor from "./placeEditor.json";
import places from "./places.json";
import replay from "./replay.json";
import settings from "./settings.json";
import sprites from "./sprites.json";
import upgrade from "./upgrade.json";
import widgets from "./widgets.json";

export default {
  about,
  alertCheck,
  alertLog,
  cameraAim,
  common,
  history,
  map,
  onboarding,
  placeEditor,
  places,
  replay,
  settings,
  sprites,
  upgrade,
  widgets,
};
