import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Text from "../../components/Text.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { radii, spacing, tones } from "../../theme/index.js";

/** Shows the day and month of `date`, which is `YYYY-MM-DD`. */
export default function DateTile({ date }) {
  const { formatPeriod } = useFormatters();

  return (
    <Column align="center" style={styles.tile}>
      <Text variant="title" tone="primary">
        {Number(date.slice(-2))}
      </Text>
      <Text variant="micro" tone="primary">
        {formatPeriod(date, "shortMonth").toUpperCase()}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    padding: spacing.sm,
    backgroundColor: tones.primary.tint,
    borderRadius: radii.tile,
  },
});
