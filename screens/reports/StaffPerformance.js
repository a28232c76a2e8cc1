import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import DetailRow from "../../components/DetailRow.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { WORK_STAGES } from "../../domain/orders/workCredits.js";
import { spacing } from "../../theme/index.js";
import { formatWorkQuantities } from "./reportLabels.js";

function StaffRow({ staff: { name, orderCount, revenueIdr, work } }) {
  const { t } = useTranslation();
  const stages = WORK_STAGES.filter((stage) => work[stage]);
  const hasRevenue = revenueIdr !== 0;

  return (
    <Column style={stages.length > 0 && styles.withStages}>
      <ListRow
        accessible
        leading={<Avatar name={name} />}
        title={name}
        subtitle={orderCount > 0 && t("reports.createdCount", { count: orderCount })}
        value={hasRevenue && formatRupiah(revenueIdr)}
        trailing={
          hasRevenue && (
            <Text variant="caption" tone="secondary">
              {t("reports.figures.revenueIdr")}
            </Text>
          )
        }
      />
      {stages.map((stage) => (
        <DetailRow
          key={stage}
          label={t(`reports.stages.${stage}`)}
          value={formatWorkQuantities(work[stage])}
        />
      ))}
    </Column>
  );
}

export default function StaffPerformance({ staff }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("reports.staff")} />
      <ListCard>
        {staff.map((member) => (
          <StaffRow key={member.id} staff={member} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  withStages: { paddingBottom: spacing.md },
});
