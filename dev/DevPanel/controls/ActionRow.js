import { useMutation } from "@tanstack/react-query";

import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";

import { describeError } from "../../shell/devServer";

/** Runs `action`. The text that it resolves to, or its error, replaces `description`. */
export default function ActionRow({ icon, title, description, action }) {
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: action,
  });

  return (
    <ListRow
      icon={icon}
      title={title}
      description={error ? describeError(error) : (data ?? description)}
      color={error ? "error" : "primary"}
      trailing={<Icon name="chevron-right" />}
      aria-label={title}
      accessibilityHint={description}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
