import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import PrepaidReportSection from "../prepaid/PrepaidReportSection.js";
import BranchComparison from "./BranchComparison.js";
import BreakdownSection from "./BreakdownSection.js";
import { describeBreakdowns } from "./reportLabels.js";
import StaffPerformance from "./StaffPerformance.js";

export default function ReportSections({ report }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const navigation = useNavigation();
  const { services, methods, categories } = describeBreakdowns(report, { t, getCategoryName });

  return (
    <>
      <BreakdownSection {...services} tone="primary" />
      {!report.isEmpty && report.branches.length > 1 && (
        <BranchComparison branches={report.branches} />
      )}
      <BreakdownSection {...methods} tone="success" />
      <BreakdownSection {...categories} tone="warning" />
      <PrepaidReportSection report={report} />
      {report.staff.length > 0 && <StaffPerformance staff={report.staff} />}
      <ListCard>
        <ListRow
          leading={<IconTile icon="flag-outline" tone="warning" />}
          title={t("auditEvents.title")}
          subtitle={t("auditEvents.description")}
          onPress={() => navigation.navigate("AuditEventList", { period: report.period })}
        />
      </ListCard>
    </>
  );
}
