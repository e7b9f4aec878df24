import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import IconButton from "./IconButton";
import Text from "./Text";
import useAndroidBack from "./useAndroidBack";
import useAnnouncement from "./useAnnouncement";

const MAX_HEIGHT_FRACTION = 0.78;
// A horizontal drag belongs to a slider in the sheet, not to the sheet.
const DRAG_THRESHOLD_DP = [-8, 8];

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet over the tab bar, open for as long as it is mounted. It has
 * no backdrop, so the map stays visible and usable.
 */
export default function Sheet({
  title,
  subtitle,
  leading,
  trailing,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  useAndroidBack(onClose);
  useAnnouncement(title);

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLD_DP}
        failOffsetX={DRAG_THRESHOLD_DP}
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            testID="sheet"
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
          >
            <View style={styles.header}>
              {leading}
              <View style={styles.title}>
                <Text role="heading" variant="headlineSmall">
                  {title}
                </Text>
                {subtitle}
              </View>
              {trailing}
              <IconButton
                icon="close"
                label={t("common.close")}
                color="onSurfaceVariant"
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    marginHorizontal: -1,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { gap: 12, paddingHorizontal: 20 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  title: { flex: 1 },
}));
