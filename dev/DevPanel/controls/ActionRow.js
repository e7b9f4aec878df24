import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";

import { describeError } from "../../shell/devServer";

/** Runs `action`, and shows its text result or error until `description` changes. */
export default function ActionRow({ icon, title, description, action }) {
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: action,
  });
  useEffect(() => reset(), [description, reset]);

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
