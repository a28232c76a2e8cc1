import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah } from "../../domain/money.js";
import { useStaffAuditTotals } from "../../hooks/audit/useAuditEvents.js";
import { useResponsibleStaff } from "../../hooks/audit/useResponsibleStaff.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { colors, radii, sizes, spacing } from "../../theme/index.js";

const SEGMENT_COLORS = {
  shortageIdr: colors.chartDanger,
  reversalIdr: colors.chartWarning,
  discountIdr: colors.chartViolet,
};
const FIELDS = Object.keys(SEGMENT_COLORS);
const COLLAPSED_ROW_COUNT = 3;

function StaffTotalsRow({ totals, maxIdr, onSelect }) {
  const { t } = useTranslation();
  const { name, label } = useResponsibleStaff({ staffId: totals.id, staffName: totals.name });
  const fields = FIELDS.filter((field) => totals[field] > 0);
  const breakdown = fields.map(
    (field) => `${t(`auditReview.totals.${field}`)} ${formatRupiah(totals[field])}`,
  );

  return (
    <Touchable
      aria-valuetext={breakdown.join(", ")}
      onPress={() => onSelect({ id: totals.id, name })}
      style={styles.row}
    >
      <Row>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {label}
        </Text>
        <Text variant="bodyStrong">{formatRupiah(totals.totalIdr)}</Text>
      </Row>
      <Row gap={2} style={{ width: `${(totals.totalIdr * 100) / maxIdr}%` }}>
        {fields.map((field) => (
          <View
            key={field}
            style={[
              styles.segment,
              { flexGrow: totals[field], backgroundColor: SEGMENT_COLORS[field] },
            ]}
          />
        ))}
      </Row>
    </Touchable>
  );
}

/** Shows the shortages, reversals and discounts in `month` of everyone but the owner who reviews. */
export default function StaffTotalsCard({ month, onSelect }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { staff } = useSession();
  const { data = [] } = useStaffAuditTotals(month);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = data.filter(({ id }) => id !== staff.id);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        {t("auditReview.totalsTitle", { month: formatPeriod(month, "month") })}
      </Text>
      <Row wrap gap={spacing.md} style={styles.legend}>
        {FIELDS.map((field) => (
          <Row key={field} gap={spacing.xs}>
            <View style={[styles.segment, { backgroundColor: SEGMENT_COLORS[field] }]} />
            <Text variant="caption" tone="secondary">
              {t(`auditReview.totals.${field}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {visibleRows.map((totals) => (
        <StaffTotalsRow
          key={totals.id}
          totals={totals}
          maxIdr={rows[0].totalIdr}
          onSelect={onSelect}
        />
      ))}
      {visibleRows.length < rows.length && (
        <TextButton label={t("common.seeAll")} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  legend: { rowGap: 0, marginBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  segment: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
