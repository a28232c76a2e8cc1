import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToastStore } from "../hooks/useToastStore.js";
import { colors, radii, shadows, spacing, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

export default function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  return (
    <Row gap={10} style={[styles.toast, styles[toast.tone], { top: insets.top + spacing.sm }]}>
      <Icon name={toast.tone === "danger" ? "alert-circle" : "checkmark-circle"} tone="inverse" />
      <Text variant="label" tone="inverse" style={styles.message}>
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    padding: 14,
    borderRadius: radii.input,
    pointerEvents: "none",
    ...shadows.floating,
  },
  success: { backgroundColor: colors.text },
  danger: { backgroundColor: tones.danger.foreground },
  message: { flex: 1 },
});
