import Text from "./Text";

/** A screen's one large number, followed by a smaller `suffix`. */
export default function Figure({ value, suffix, color }) {
  return (
    <Text variant="displayMedium" color={color} isTabular>
      {value}
      {suffix && <Text variant="titleLarge" color={color}>{` ${suffix}`}</Text>}
    </Text>
  );
}
