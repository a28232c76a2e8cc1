import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import BranchComparison from "./BranchComparison.js";
import BreakdownSection from "./BreakdownSection.js";
import { describeBreakdowns } from "./reportLabels.js";
import RevenueCard from "./RevenueCard.js";
import StaffPerformance from "./StaffPerformance.js";

export default function ReportSections({ report, onOpenPeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, methods, categories } = describeBreakdowns(report, t);

  return (
    <>
      {report.isEmpty ? (
        <EmptyState
          icon="bar-chart-outline"
          title={t("reports.emptyTitle")}
          hint={t("reports.emptyHint")}
        />
      ) : (
        <RevenueCard report={report} onOpenPeriod={onOpenPeriod} />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon="flag-outline" tone="warning" />}
          title={t("auditEvents.title")}
          subtitle={t("auditEvents.description")}
          onPress={() => navigation.navigate("AuditEventList", { period: report.period })}
        />
      </ListCard>
      <BreakdownSection {...services} tone="primary" />
      {!report.isEmpty && report.branches.length > 1 && (
        <BranchComparison branches={report.branches} />
      )}
      <BreakdownSection {...methods} tone="success" />
      <BreakdownSection {...categories} tone="warning" />
      {report.staff.length > 0 && <StaffPerformance staff={report.staff} />}
    </>
  );
}
