import { useTranslation } from "react-i18next";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSheetMotion } from "../hooks/useSheetMotion.js";
import { colors, radii, spacing } from "../theme/index.js";
import ModalLayer from "./ModalLayer.js";
import Row from "./Row.js";
import SheetScrollView from "./SheetScrollView.js";
import Text from "./Text.js";
import Toast from "./Toast.js";

/** With `isScrollable` false, the sheet takes the full height and `children` fill it, as a list does. */
export default function SheetFrame({
  title,
  headerRight,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    <ModalLayer onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          testID="sheetBackdrop"
          role="button"
          aria-label={t("common.close")}
          onPress={() => onClose()}
          style={[isScrollable && styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <Toast />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View testID="sheetHandle" {...dragHandlers}>
            <View style={styles.handle} />
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {headerRight}
            </Row>
          </View>
          {isScrollable ? (
            <SheetScrollView>{children}</SheetScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fill: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    backgroundColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  title: { flexShrink: 1 },
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
