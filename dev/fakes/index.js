import ads from "./ads";
import billing from "./billing";
import connectivity from "./connectivity";
import location from "./location";
import orientation from "./orientation";
import push from "./push";
import secrets from "./secrets";
import system from "./system";
import widgets from "./widgets";

export default {
  ads,
  billing,
  connectivity,
  location,
  orientation,
  push,
  secrets,
  system,
  widgets,
};
