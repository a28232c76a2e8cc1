import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";

export default function StaffPerformance({ staff }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("reports.staff")} />
      <ListCard>
        {staff.map(({ id, name, orderCount, stepCount, revenueIdr }) => (
          <ListRow
            key={id}
            accessible
            leading={<Avatar name={name} />}
            title={name}
            subtitle={`${t("reports.createdCount", { count: orderCount })}\n${t("reports.stepCount", { count: stepCount })}`}
            value={formatRupiah(revenueIdr)}
            trailing={
              <Text variant="caption" tone="secondary">
                {t("reports.figures.revenueIdr")}
              </Text>
            }
            valueTone={revenueIdr === 0 ? "secondary" : "default"}
          />
        ))}
      </ListCard>
    </>
  );
}
