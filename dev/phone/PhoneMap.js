import { requireNativeModule } from "expo";
import { Platform, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import GoogleMap from "~/services/map/GoogleMap";
import { defineStyles } from "~/theme";

/**
 * Returns the app config that the installed binary was built with.
 * `Constants.expoConfig` comes from Metro, whose environment can differ.
 */
function readBuildConfig() {
  const { manifest } = requireNativeModule("ExponentConstants");
  return Platform.OS === "android" ? JSON.parse(manifest) : manifest;
}

/** The Google map, or a message in a build without the key, where it would crash. */
export default function PhoneMap(props) {
  const styles = useStyles();
  const keyError = readBuildConfig().extra.mapKeyErrors[Platform.OS];
  if (!keyError) return <GoogleMap {...props} />;

  return (
    <View style={styles.placeholder}>
      <EmptyState
        icon="key-alert-outline"
        title="No Google Maps key"
        body={keyError}
      />
    </View>
  );
}

const useStyles = defineStyles(({ map }) => ({
  placeholder: { flex: 1, justifyContent: "center", backgroundColor: map.land },
}));
