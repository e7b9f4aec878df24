import { StyleSheet, View } from "react-native";

import BackHeader from "~/components/BackHeader";
import Screen from "~/components/Screen";
import useAndroidBack from "~/components/useAndroidBack";

/** A screen that covers the app for as long as it is mounted. */
export default function OverlayScreen({ title, onClose, children }) {
  useAndroidBack(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={<BackHeader isModal title={title} onBack={onClose} />}>
        {children}
      </Screen>
    </View>
  );
}
