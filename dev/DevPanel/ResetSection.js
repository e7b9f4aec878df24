import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";

import Section from "~/components/Section";
import { resetStores } from "~/stores/persistedStores";
import { useUsageStore } from "~/stores/usage";

import ActionRow from "./controls/ActionRow";

function restoreFreeReplay() {
  useUsageStore.setState({ lastFreeReplayAt: null });
}

async function resetApp() {
  // First, or a store would write its old state back before the reload.
  resetStores();
  await AsyncStorage.clear();
  await reloadAppAsync();
}

export default function ResetSection() {
  const lastFreeReplayAt = useUsageStore((state) => state.lastFreeReplayAt);

  return (
    <Section title="Reset">
      <ActionRow
        icon="play-circle-outline"
        title="Restore the free replay"
        description={lastFreeReplayAt ? "It has been used" : "It is available"}
        action={restoreFreeReplay}
      />
      <ActionRow
        icon="restore"
        title="Reset the app and the fakes"
        description="Starts again from onboarding"
        action={resetApp}
      />
    </Section>
  );
}
