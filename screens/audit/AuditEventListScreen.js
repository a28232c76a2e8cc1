import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useAuditEvents } from "../../hooks/audit/useAuditEvents.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useReportPeriod } from "../reports/useReportPeriod.js";
import AuditEventRow from "./AuditEventRow.js";

export default function AuditEventListScreen({ route }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { period, maxPeriod, setPeriod } = useReportPeriod(route.params?.period);
  const auditEvents = useAuditEvents(period);

  return (
    <ScreenContainer
      title={t("auditEvents.title")}
      isScrollable={false}
      headerActions={<BranchPicker allowsAll />}
      toolbar={<PeriodStepper value={period} max={maxPeriod} onChange={setPeriod} />}
    >
      <GroupedList
        result={auditEvents}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t("auditEvents.emptyTitle")}
            hint={t("auditEvents.emptyHint")}
          />
        }
        getGroupTitle={({ businessDate }) => formatPeriod(businessDate, "weekdayDate")}
        renderRow={(auditEvent) => <AuditEventRow auditEvent={auditEvent} />}
      />
    </ScreenContainer>
  );
}
