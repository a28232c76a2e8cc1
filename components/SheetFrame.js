import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../theme/index.js";
import ModalLayer from "./ModalLayer.js";
import Row from "./Row.js";
import SheetScrollView from "./SheetScrollView.js";
import Text from "./Text.js";

const ENTRY_OFFSET = 120;
const ENTRY_DURATION_MS = 160;

export default function SheetFrame({ title, headerRight, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <ModalLayer onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={() => onClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {headerRight}
          </Row>
          <SheetScrollView>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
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
