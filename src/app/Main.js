import Navigation from "~/navigation";

import Lifecycle from "./Lifecycle";

/** The app after onboarding. */
export default function Main() {
  return (
    <>
      <Lifecycle />
      <Navigation />
    </>
  );
}
