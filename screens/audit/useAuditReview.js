import { useState } from "react";
import { markAuditEvents } from "../../data/audit/auditEvents.js";
import { AUDIT_GROUPS } from "../../domain/audit/auditEvent.js";
import { useUnreviewedCount, useUnreviewedEvents } from "../../hooks/audit/useAuditEvents.js";
import { usePendingDrops } from "../../hooks/cash/useCashDrops.js";
import { useMutation } from "../../hooks/useMutation.js";

const MAX_DROP_COUNT = 30;
const ITEMIZED_GROUPS = AUDIT_GROUPS.filter((group) => group !== "discount");

/**
 * Holds what waits for the owner under `filter`, and marks it. Without a group in the filter,
 * discounts load apart from the other `events`. Only loaded events are marked, never unseen ones.
 */
export function useAuditReview({ staff, group }) {
  const staffId = staff?.id ?? null;
  const events = useUnreviewedEvents({ staffId, groups: group ? [group] : ITEMIZED_GROUPS });
  const discounts = useUnreviewedEvents(group ? null : { staffId, groups: ["discount"] });
  const { data: allDrops = [] } = usePendingDrops(MAX_DROP_COUNT);
  const unreviewedCount = useUnreviewedCount();
  const [markedIds, setMarkedIds] = useState([]);
  const mutation = useMutation(markAuditEvents, {
    onSuccess: (_, { auditEventIds, isReviewed }) => setMarkedIds(isReviewed ? auditEventIds : []),
  });
  const loadedIds = [events, discounts].flatMap(({ data = [] }) => data.map(({ id }) => id));
  // The summary's count trails a mark by one trigger for each event, so a complete list replaces it.
  const isComplete = !staff && !group && events.hasMore === false && discounts.hasMore === false;

  return {
    events,
    discounts,
    pendingDrops: allDrops.filter((cashDrop) => !group && (!staff || cashDrop.staffId === staffId)),
    waitingCount: (isComplete ? loadedIds.length : unreviewedCount) + allDrops.length,
    loadedCount: loadedIds.length,
    markedCount: markedIds.length,
    hasActions: loadedIds.length > 0 || markedIds.length > 0,
    mutation,
    markLoaded: () => mutation.run({ auditEventIds: loadedIds, isReviewed: true }),
    undoMark: () => mutation.run({ auditEventIds: markedIds, isReviewed: false }),
  };
}
