import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import DetailRow from "../../components/DetailRow.js";
import ProgressBar from "../../components/ProgressBar.js";
import SectionHeader from "../../components/SectionHeader.js";
import { formatRupiah } from "../../domain/money.js";
import { spacing } from "../../theme/index.js";

const COLLAPSED_ROW_COUNT = 5;

/** `rows` are `{ label, amountIdr }`, largest first. */
export default function BreakdownSection({ title, rows, tone }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? t("reports.collapse") : t("common.seeAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader title={title} action={rows.length > COLLAPSED_ROW_COUNT && toggleAction} />
      <Card style={styles.card}>
        {visibleRows.map(({ label, amountIdr }, index) => (
          <Column key={index} gap={spacing.xs}>
            <DetailRow label={label} value={formatRupiah(amountIdr)} />
            <ProgressBar value={amountIdr} max={rows[0].amountIdr} tone={tone} label={label} />
          </Column>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
