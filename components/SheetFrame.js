import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSheetMotion } from "../hooks/useSheetMotion.js";
import { colors, radii, spacing } from "../theme/index.js";
import Column from "./Column.js";
import ModalLayer from "./ModalLayer.js";
import Row from "./Row.js";
import SheetScrollView from "./SheetScrollView.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "./Text.js";
import Toast from "./Toast.js";

function SheetHeader({ title, subtitle, children }) {
  return (
    <Row style={styles.header}>
      <Column fill>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text tone="secondary">{subtitle}</Text>}
      </Column>
      {children}
    </Row>
  );
}

/** With `isScrollable` false, the sheet takes the full height and `children` fill it, as a list does. */
export default function SheetFrame({
  title,
  subtitle,
  headerRight,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  const [isOverflowing, setIsOverflowing] = useState(!isScrollable);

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
          <View testID="sheetHandle" style={styles.dragArea} {...dragHandlers}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <SheetHeader title={title} subtitle={subtitle}>
                {headerRight}
              </SheetHeader>
            )}
          </View>
          {isScrollable ? (
            <SheetScrollView
              contentStyle={Boolean(footer) && styles.contentAboveFooter}
              onOverflowChange={setIsOverflowing}
            >
              {children}
            </SheetScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <View style={[styles.footer, isOverflowing && styles.footerBorder]}>{footer}</View>
          )}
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
  dragArea: { minHeight: spacing.xl },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    backgroundColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  contentAboveFooter: { paddingBottom: 6 },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: 9,
    paddingBottom: spacing.gutter,
    borderTopColor: colors.transparent,
    borderTopWidth: 1,
  },
  footerBorder: { borderTopColor: colors.border },
});
