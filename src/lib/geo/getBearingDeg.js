export { getGreatCircleBearing as default } from "geolib";
