export { default } from "~/services/billing";
