import Text from "./Text";

/** Secondary text. */
export default function Caption(props) {
  return <Text variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
