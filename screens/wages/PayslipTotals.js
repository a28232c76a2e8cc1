import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import DetailRow from "../../components/DetailRow.js";
import Icon from "../../components/Icon.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah } from "../../domain/money.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { sizes, spacing } from "../../theme/index.js";

/** The steps from the wage to the net pay. `onSelectEntry(entry)` makes each entry pressable. */
export default function PayslipTotals({ payslip, onSelectEntry, children }) {
  const { t } = useTranslation();
  const { formatEntry } = useWageFormatters();

  function renderEntry(entry) {
    const label = formatEntry(entry);
    const value = formatRupiah(entry.amountIdr);
    if (!onSelectEntry || entry.kind === "carryOver") {
      return <DetailRow key={entry.id} label={label} value={value} />;
    }
    return (
      <Touchable key={entry.id} onPress={() => onSelectEntry(entry)} style={styles.entry}>
        <Icon name="create-outline" size={18} tone="primary" />
        <Column fill>
          <DetailRow label={label} value={value} />
        </Column>
      </Touchable>
    );
  }

  return (
    <Card>
      <DetailRow label={t("wages.payslip.wage")} value={formatRupiah(payslip.wageIdr)} />
      {payslip.entries.map(renderEntry)}
      {payslip.carryOverIdr > 0 && (
        <DetailRow
          label={t("wages.payslip.carryOver")}
          value={formatRupiah(payslip.carryOverIdr)}
          valueTone="warning"
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
});
