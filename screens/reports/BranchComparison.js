import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import SectionHeader from "../../components/SectionHeader.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { colors, radii, spacing } from "../../theme/index.js";

const COLUMN_FIELDS = ["salesIdr", "expensesIdr", "netIdr"];

export default function BranchComparison({ branches }) {
  const { t } = useTranslation();
  const { formatCompactRupiah } = useFormatters();

  return (
    <>
      <SectionHeader title={t("reports.branches")} />
      <ListCard>
        {branches.map((branch, index) => (
          <Column key={branch.id} accessible>
            <ListRow
              leading={<StatusBadge tone="primary" label={String(index + 1)} />}
              title={branch.name}
              subtitle={t("reports.orderCount", { count: branch.orderCount })}
              value={formatRupiah(branch.revenueIdr)}
              trailing={
                <Text variant="caption" tone="secondary">
                  {t("reports.figures.revenueIdr")}
                </Text>
              }
            />
            <Row align="flex-start" gap={spacing.xs} style={styles.figures}>
              {COLUMN_FIELDS.map((field) => (
                <Column key={field} fill>
                  <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.15}>
                    {t(`reports.figures.${field}`)}
                  </Text>
                  <Text variant="label">{formatCompactRupiah(branch[field])}</Text>
                </Column>
              ))}
            </Row>
          </Column>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
    borderRadius: radii.tile,
  },
});
