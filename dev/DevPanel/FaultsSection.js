import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import { restartAllPollers } from "~/stores/polling";

import { useFakeConnectivityStore } from "../fakes/connectivity";
import { useFakePushStore } from "../fakes/push";
import {
  describeError,
  fetchIsFeedInterrupted,
  setFeedInterrupted,
} from "../shell/devServer";

const REJECTED_TOKEN_PREFIX = "rejected";

function setTokenRejected(isRejected) {
  const prefix = isRejected ? REJECTED_TOKEN_PREFIX : "fake";
  useFakePushStore.setState({ token: `${prefix}-${randomUUID()}` });
}

function FeedSwitch() {
  const query = useQuery({
    queryKey: ["feed"],
    queryFn: fetchIsFeedInterrupted,
  });
  const mutation = useMutation({
    mutationFn: setFeedInterrupted,
    onSuccess: () => {
      restartAllPollers();
      return query.refetch();
    },
  });
  const error = mutation.error ?? query.error;

  return (
    <SwitchRow
      icon="clock-alert-outline"
      title="Interrupt the feed"
      description={
        error ? describeError(error) : "For every client of this server"
      }
      isOn={query.data ?? false}
      onChange={mutation.mutate}
    />
  );
}

export default function FaultsSection() {
  const isOnline = useFakeConnectivityStore((state) => state.isOnline);
  const token = useFakePushStore((state) => state.token);

  return (
    <Section title="Faults">
      <SwitchRow
        icon="cloud-off-outline"
        title="Offline"
        description="Fails the app's API requests"
        isOn={!isOnline}
        onChange={(isOn) =>
          useFakeConnectivityStore.setState({ isOnline: !isOn })
        }
      />
      <FeedSwitch />
      <SwitchRow
        icon="bell-cancel-outline"
        title="Invalid push token"
        description="The gateway rejects each push"
        isOn={token.startsWith(REJECTED_TOKEN_PREFIX)}
        onChange={setTokenRejected}
      />
    </Section>
  );
}
