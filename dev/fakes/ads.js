export { default } from "~/services/ads";
