import { View } from "react-native";

import { defineStyles } from "~/theme";

/** A placeholder with the size of content that is loading. */
export default function Skeleton({ width, height }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

const useStyles = defineStyles(({ colors }) => ({
  block: { borderRadius: 8, backgroundColor: colors.surfaceVariant },
}));
