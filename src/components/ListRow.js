import { StyleSheet, View } from "react-native";

import Caption from "./Caption";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A row with an `icon` or a `leading` element. With `onPress` it is a control. */
export default function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  color,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text variant="titleSmall" color={color}>
          {title}
        </Text>
        {description && <Caption>{description}</Caption>}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
