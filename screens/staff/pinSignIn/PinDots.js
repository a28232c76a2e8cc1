import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Row from "../../../components/Row.js";
import { PIN_LENGTH } from "../../../domain/staff/pin.js";
import { colors, radii, spacing } from "../../../theme/index.js";

export default function PinDots({ digitCount, isLoading }) {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      aria-label={t("pins.progress", { digitCount })}
      aria-busy={isLoading}
      justify="center"
      gap={spacing.md}
      style={styles.row}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
        ))
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: 20 },
  dot: { width: 16, height: 16, backgroundColor: colors.inputBorder, borderRadius: radii.pill },
  filled: { backgroundColor: colors.primary },
});
