import { StyleSheet } from "react-native";
import Icon from "../../../components/Icon.js";
import SelectableTile from "../../../components/SelectableTile.js";
import Text from "../../../components/Text.js";

/** Opens an option of the order. It is tinted while the option has a `summary`. */
export default function OptionTile({ icon, title, accessibilityLabel = title, summary, onPress }) {
  return (
    <SelectableTile
      label={accessibilityLabel}
      aria-valuetext={summary || undefined}
      isSelected={Boolean(summary)}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name={summary ? "checkmark-circle" : icon} tone="primary" />
      <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </SelectableTile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 2, paddingHorizontal: 0 },
});
