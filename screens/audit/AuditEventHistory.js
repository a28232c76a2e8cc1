import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import { AUDIT_GROUPS } from "../../domain/audit/auditEvent.js";
import { useAuditEvents } from "../../hooks/audit/useAuditEvents.js";
import { useFormatters } from "../../hooks/useFormatters.js";

/** Lists the events of `month`, reviewed or not. Other props go to GroupedList. */
export default function AuditEventHistory({ month, filter: { staff, group }, ...listProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const auditEvents = useAuditEvents({
    period: month,
    staffId: staff?.id ?? null,
    groups: group ? [group] : AUDIT_GROUPS,
  });

  return (
    <GroupedList
      result={auditEvents}
      emptyState={
        <EmptyState
          illustration="shield"
          title={t("auditEvents.emptyTitle")}
          hint={t("auditEvents.emptyHint")}
        />
      }
      getGroupTitle={({ at }) => formatDate(at, "weekdayDate")}
      {...listProps}
    />
  );
}
