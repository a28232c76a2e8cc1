import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import SectionHeader from "../../components/SectionHeader.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { WORK_STAGES } from "../../domain/orders/workCredits.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { listWorkQuantities } from "./reportLabels.js";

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
      <Row wrap align="stretch" gap={6}>
        {stages.map((stage) => (
          <Column key={stage} accessible style={styles.stage}>
            <Text variant="caption" tone="secondary">
              {t(`reports.stages.${stage}`)}
            </Text>
            <Text variant="label">{listWorkQuantities(work[stage]).join("\n")}</Text>
          </Column>
        ))}
      </Row>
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
  stage: {
    minWidth: "31.5%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.page,
    borderRadius: radii.tile,
  },
  withStages: { paddingBottom: spacing.md },
});
