import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastStore } from "../hooks/useToastStore.js";
import { colors, radii, shadows, spacing, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** The current toast. A Modal covers the app's window, so ModalLayer renders its own. */
export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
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
