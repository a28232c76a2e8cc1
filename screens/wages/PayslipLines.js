import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptySection from "../../components/EmptySection.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { getEnclosingPeriod } from "../../domain/businessDate.js";
import { formatRupiah } from "../../domain/money.js";
import { WORK_ITEMS } from "../../domain/wages/workItems.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import WorkItemIcon from "./WorkItemIcon.js";

/** The base, piece rates and corrections. A line of work opens the orders of its month. */
export default function PayslipLines({ payslip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useWageFormatters().describeLines(payslip);

  function openWork({ lastDate = payslip.lastDate }) {
    navigation.navigate("WorkLog", {
      staffId: payslip.staffId,
      month: getEnclosingPeriod(lastDate, "month"),
    });
  }

  if (lines.length === 0) {
    return (
      <EmptySection
        illustration="wallet"
        title={t("wages.payslip.emptyTitle")}
        hint={t("wages.payslip.emptyHint")}
      />
    );
  }
  return (
    <ListCard>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          leading={<WorkItemIcon item={line.item} />}
          title={line.title}
          subtitle={line.detail}
          value={formatRupiah(line.amountIdr)}
          valueTone={line.amountIdr < 0 ? "danger" : "default"}
          onPress={WORK_ITEMS.includes(line.item) ? () => openWork(line) : undefined}
        />
      ))}
    </ListCard>
  );
}
