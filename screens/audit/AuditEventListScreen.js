import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import NoMatchState from "../../components/NoMatchState.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { changePeriodUnit, getBusinessMonth } from "../../domain/businessDate.js";
import { useBlockTapsOnChange } from "../../hooks/useDoubleTapGuard.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import AuditEventHistory from "./AuditEventHistory.js";
import AuditEventRow from "./AuditEventRow.js";
import AuditEventSheet from "./AuditEventSheet.js";
import AuditFilterChips from "./AuditFilterChips.js";
import AuditFilterSheet from "./AuditFilterSheet.js";
import ReviewActions from "./ReviewActions.js";
import StaffTotalsCard from "./StaffTotalsCard.js";
import UnreviewedEventList from "./UnreviewedEventList.js";
import { useAuditReview } from "./useAuditReview.js";

const EMPTY_FILTER = { staff: null, group: null };

/** With the `period` of a report, starts on the events of its month. */
export default function AuditEventListScreen({ route }) {
  const { t } = useTranslation();
  const currentMonth = getBusinessMonth(useNow(), useSession().activeBranch.timeZone);
  const { period } = route.params ?? {};
  const [tab, setTab] = useState(period ? "all" : "unreviewed");
  const [month, setMonth] = useState(
    period ? changePeriodUnit(period, currentMonth) : currentMonth,
  );
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFiltering, setIsFiltering] = useState(false);
  const [openEvent, setOpenEvent] = useState(null);
  const review = useAuditReview(filter);
  const isUnreviewedTab = tab === "unreviewed";
  const hasFilter = Boolean(filter.staff || filter.group);
  useBlockTapsOnChange(hasFilter);
  const tabOptions = [
    {
      value: "unreviewed",
      label: t("auditReview.unreviewed"),
      count: review.waitingCount || undefined,
    },
    { value: "all", label: t("common.all") },
  ];
  const listProps = {
    header: (
      <>
        {!isUnreviewedTab && <PeriodStepper value={month} max={currentMonth} onChange={setMonth} />}
        <AuditFilterChips filter={filter} onChange={setFilter} />
        {!hasFilter && (
          <StaffTotalsCard
            month={isUnreviewedTab ? currentMonth : month}
            onSelect={(staff) => setFilter({ ...filter, staff })}
          />
        )}
      </>
    ),
    emptyState: hasFilter ? (
      <NoMatchState isSearching={false} />
    ) : (
      <EmptyState
        illustration="shield"
        title={isUnreviewedTab ? t("auditReview.emptyTitle") : t("auditEvents.emptyTitle")}
        hint={t("auditEvents.emptyHint")}
      />
    ),
    renderRow: (auditEvent) => (
      <AuditEventRow
        auditEvent={auditEvent}
        timeStyle={isUnreviewedTab ? "dayMonthTime" : "time"}
        onPress={() => setOpenEvent(auditEvent)}
      />
    ),
  };

  return (
    <ScreenContainer
      title={t("auditEvents.title")}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="options-outline"
          label={t("auditReview.filter")}
          onPress={() => setIsFiltering(true)}
        />
      }
      toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
      footer={isUnreviewedTab && review.hasActions && <ReviewActions review={review} />}
    >
      {isUnreviewedTab ? (
        <UnreviewedEventList
          review={review}
          onOpenDiscounts={() => setFilter({ ...filter, group: "discount" })}
          {...listProps}
        />
      ) : (
        <AuditEventHistory month={month} filter={filter} {...listProps} />
      )}
      {isFiltering && (
        <AuditFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
      {openEvent && <AuditEventSheet auditEvent={openEvent} onClose={() => setOpenEvent(null)} />}
    </ScreenContainer>
  );
}
