import GroupedList from "../../components/GroupedList.js";
import { AUDIT_GROUPS } from "../../domain/audit/auditEvent.js";
import { useAuditEvents } from "../../hooks/audit/useAuditEvents.js";
import { useFormatters } from "../../hooks/useFormatters.js";

/** Lists the events of `month`, reviewed or not. Other props go to GroupedList. */
export default function AuditEventHistory({ month, filter: { staff, group }, ...listProps }) {
  const { formatDate } = useFormatters();
  const auditEvents = useAuditEvents({
    period: month,
    staffId: staff?.id ?? null,
    groups: group ? [group] : AUDIT_GROUPS,
  });

  return (
    <GroupedList
      result={auditEvents}

      getGroupTitle={({ at }) => formatDate(at, "weekdayDate")}
      {...listProps}
    />
  );
}
