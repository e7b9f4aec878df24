import ListRow from "~/components/ListRow";
import Section from "~/components/Section";

import { describeError } from "../shell/devServer";
import { tapPush, useSentPushes } from "../shell/pushes";

const MAX_LISTED_PUSHES = 5;
const KIND_ICONS = {
  strike: "bell-ring-outline",
  allClear: "bell-check-outline",
  test: "send-check-outline",
};

export default function PushesSection() {
  const { data: pushes = [], error } = useSentPushes();

  return (
    <Section title="Pushes to this device">
      {pushes.length === 0 && (
        <ListRow
          icon="bell-outline"
          title="None yet"
          description={
            error
              ? describeError(error)
              : "A strike within a place's radius sends one, at most every 15 minutes."
          }
        />
      )}
      {pushes.slice(0, MAX_LISTED_PUSHES).map((push) => (
        <ListRow
          key={push.id}
          icon={KIND_ICONS[push.kind]}
          title={push.title}
          description={push.body}
          accessibilityHint="Taps this notification"
          onPress={() => tapPush(push)}
        />
      ))}
    </Section>
  );
}
