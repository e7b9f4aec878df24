import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import {
  setLocationPermission,
  setNotificationPermission,
} from "~/stores/phone";

import fakeLocation, { useFakeLocationStore } from "../fakes/location";
import fakePush, { useFakePushStore } from "../fakes/push";
import ChoiceRow from "./controls/ChoiceRow";

const PERMISSION_LABELS = {
  undetermined: "Not asked",
  granted: "Granted",
  blocked: "Blocked",
};

// The app reads permissions on a return to the foreground, which it never leaves here.
async function updateLocation(changes) {
  useFakeLocationStore.setState(changes);
  setLocationPermission(await fakeLocation.getPermission());
}

async function updatePush(changes) {
  useFakePushStore.setState(changes);
  setNotificationPermission(await fakePush.getPermission());
}

function setPromptsDenied(isDenied) {
  const promptAnswer = isDenied ? "blocked" : "granted";
  useFakeLocationStore.setState({ promptAnswer });
  useFakePushStore.setState({ promptAnswer });
}

export default function PermissionsSection({ isLocationFake = true }) {
  const location = useFakeLocationStore();
  const push = useFakePushStore();

  return (
    <Section title="Permissions">
      <ChoiceRow
        title="Notifications"
        labels={PERMISSION_LABELS}
        value={push.permission}
        onChange={(permission) => updatePush({ permission })}
      />
      {isLocationFake && (
        <ChoiceRow
          title="Location"
          labels={PERMISSION_LABELS}
          value={location.permission}
          onChange={(permission) => updateLocation({ permission })}
        />
      )}
      {isLocationFake && (
        <SwitchRow
          title="Precise location"
          isOn={location.isPrecise}
          onChange={(isPrecise) => updateLocation({ isPrecise })}
        />
      )}
      <SwitchRow
        title="Deny system prompts"
        isOn={push.promptAnswer === "blocked"}
        onChange={setPromptsDenied}
      />
    </Section>
  );
}
