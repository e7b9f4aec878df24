import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "~/theme";

import useIsKeyboardVisible from "./useIsKeyboardVisible";

/**
 * A scrolling page between an optional fixed `header` and `footer`, clear of
 * the system bars and the keyboard. On a tab (`isTab`), the tab bar covers the
 * bottom inset. Other props go to the ScrollView.
 */
export default function Screen({
  header,
  footer,
  isTab = false,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Android keeps padding of the status bar's height after the keyboard closes.
  const isAvoidingKeyboard = useIsKeyboardVisible() || Platform.OS === "ios";
  const frameStyle = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    backgroundColor: colors.background,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isAvoidingKeyboard}
        style={styles.fill}
      >
        {header}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...props}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
});
