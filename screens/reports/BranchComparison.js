import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import NumberCircle from "../../components/NumberCircle.js";
import SectionHeader from "../../components/SectionHeader.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { spacing } from "../../theme/index.js";
import ReportFigures from "./ReportFigures.js";

export default function BranchComparison({ branches }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("reports.branches")} />
      <ListCard>
        {branches.map((branch, index) => (
          <Column key={branch.id} accessible>
            <ListRow
              leading={
                <NumberCircle number={index + 1} tone={index === 0 ? "primary" : "neutral"} />
              }
              title={branch.name}
              subtitle={t("reports.orderCount", { count: branch.orderCount })}
              value={formatRupiah(branch.revenueIdr)}
              trailing={
                <Text variant="caption" tone="secondary">
                  {t("reports.figures.revenueIdr")}
                </Text>
              }
            />
            <ReportFigures figures={branch} style={styles.figures} />
          </Column>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { marginBottom: spacing.md },
});
