import { StyleSheet } from "react-native";
import { useModalLayer } from "../hooks/useModalLayer.js";
import { useToastStore } from "../hooks/useToastStore.js";
import { colors, radii, spacing, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

/**
 * The current toast. It takes its own space in the layout, so it covers no control: a screen renders
 * it below its scrolling content, and a sheet above itself.
 */
export default function Toast({ bottomInset = 0 }) {
  const toast = useToastStore((state) => state.toast);
  const { isTop } = useModalLayer();
  if (!toast || !isTop) return null;

  return (
    <Row
      gap={10}
      style={[styles.toast, styles[toast.tone], { marginBottom: bottomInset + spacing.sm }]}
    >
      <Icon name={toast.tone === "danger" ? "alert-circle" : "checkmark-circle"} tone="inverse" />
      <Text variant="label" tone="inverse" style={styles.message}>
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  success: { backgroundColor: colors.text },
  danger: { backgroundColor: tones.danger.foreground },
  message: { flex: 1 },
});
