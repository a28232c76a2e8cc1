import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getPeriodUnit, shiftPeriod } from "../domain/businessDate.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { colors, radii, spacing } from "../theme/index.js";
import IconButton from "./IconButton.js";
import Row from "./Row.js";
import Text from "./Text.js";

const PERIOD_STYLES = { day: "longDate", month: "monthYear", year: "year" };

/** Steps the period `value` (a day, month or year) between the optional `min` and `max`. */
export default function PeriodStepper({ value, min, max, isInCard = false, onChange }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();

  return (
    <Row style={isInCard ? styles.inCard : styles.frame}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t("common.previous")}
        disabled={value <= min}
        onPress={() => onChange(shiftPeriod(value, -1))}
      />
      <Text variant="bodyStrong" align="center" style={styles.label}>
        {formatPeriod(value, PERIOD_STYLES[getPeriodUnit(value)])}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t("common.next")}
        disabled={value >= max}
        onPress={() => onChange(shiftPeriod(value, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  inCard: { margin: -spacing.sm },
  label: { flex: 1 },
});
