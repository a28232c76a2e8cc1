import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SelectField from "../../components/SelectField.js";
import { groupBy } from "../../domain/collections.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { useStaffOptions } from "../../hooks/wages/useStaffOptions.js";
import { useCurrentMonth, useWorkRows } from "../../hooks/wages/useWages.js";
import ReassignWorkSheet from "./ReassignWorkSheet.js";
import WorkDayCard from "./WorkDayCard.js";
import WorkTotals from "./WorkTotals.js";

function StaffFilter(fieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      icon="person-outline"
      label={t("wages.staff")}
      options={useStaffOptions()}
      {...fieldProps}
    />
  );
}

/** The work of `route.params.staffId`, or else the user's own, in `month`. */
export default function WorkLogScreen({ route }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const isOwner = useHasRole(OWNER_ROLES);
  const currentMonth = useCurrentMonth();
  const [staffId, setStaffId] = useState(route.params.staffId ?? staff.id);
  const [month, setMonth] = useState(route.params.month);
  const [expandedKey, setExpandedKey] = useState(null);
  const [reassignedRow, setReassignedRow] = useState(null);
  const rows = useWorkRows(staffId, month);
  const days =
    rows.data &&
    [...groupBy(rows.data, ({ date }) => date)].map(([id, dayRows]) => ({ id, rows: dayRows }));

  return (
    <ScreenContainer
      title={t("wages.work.title")}
      isScrollable={false}
      toolbar={<PeriodStepper value={month} max={currentMonth} onChange={setMonth} />}
    >
      <PaginatedList
        result={{ ...rows, data: days }}
        header={
          <>
            {isOwner && <StaffFilter value={staffId} onChange={setStaffId} />}
            {days?.length > 0 && <WorkTotals rows={rows.data} />}
          </>
        }
        emptyState={
          <EmptyState
            illustration="iron"
            title={t("wages.work.emptyTitle")}
            hint={t("wages.work.emptyHint")}
          />
        }
        renderItem={({ item }) => (
          <WorkDayCard
            date={item.id}
            rows={item.rows}
            expandedKey={expandedKey}
            onExpand={setExpandedKey}
            onReassign={isOwner ? setReassignedRow : undefined}
          />
        )}
      />
      {reassignedRow && (
        <ReassignWorkSheet
          row={reassignedRow}
          creditedStaffId={staffId}
          onClose={() => setReassignedRow(null)}
        />
      )}
    </ScreenContainer>
  );
}
