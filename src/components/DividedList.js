import { Children, Fragment } from "react";
import { View } from "react-native";

import { defineStyles } from "~/theme";

/** Draws a line between consecutive children. */
export default function DividedList({ children, ...props }) {
  const styles = useStyles();
  return (
    <View {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
