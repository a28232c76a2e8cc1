import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import BranchPicker from "../../components/BranchPicker.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import PaginatedList from "../../components/PaginatedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { getBusinessDate, getBusinessMonth, getPeriodUnit } from "../../domain/businessDate.js";
import { useBranchShifts } from "../../hooks/attendance/useAttendance.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import AddShiftSheet from "./AddShiftSheet.js";
import { createAttendanceRows } from "./createAttendanceRows.js";
import EditShiftSheet from "./EditShiftSheet.js";
import ShiftCard from "./ShiftCard.js";
import StaffHoursSection from "./StaffHoursSection.js";

/** Opens on the day `route.params.attendanceDate`, or else on the current month. */
export default function AttendanceLogScreen({ route }) {
  const { t } = useTranslation();
  const { activeBranch, selectedBranchId, getBranch } = useSession();
  const { shareCsv } = useSharing();
  const { timeZone } = activeBranch;
  const now = useNow();
  const currentPeriods = {
    day: getBusinessDate(now, timeZone),
    month: getBusinessMonth(now, timeZone),
  };
  const [period, setPeriod] = useState(route.params?.attendanceDate ?? currentPeriods.month);
  const [editedShift, setEditedShift] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const unit = getPeriodUnit(period);
  const shifts = useBranchShifts(period);
  const unitOptions = Object.keys(currentPeriods).map((value) => ({
    value,
    label: t(`attendance.periods.${value}`),
  }));

  function exportShifts() {
    const branchName = selectedBranchId ? activeBranch.name : t("common.allBranches");
    shareCsv({
      title: `${t("tabs.Attendance")} ${branchName} ${period}`,
      rows: createAttendanceRows(shifts.data, { t, now, getBranch }),
    });
  }

  const toolbar = (
    <>
      <Row>
        <Column fill>
          <SegmentedControl
            options={unitOptions}
            value={unit}
            onChange={(value) => setPeriod(currentPeriods[value])}
          />
        </Column>
        <BranchPicker allowsAll />
      </Row>
      <PeriodStepper value={period} max={currentPeriods[unit]} onChange={setPeriod} />
    </>
  );

  const header = shifts.data?.length > 0 && (
    <>
      {shifts.isTruncated ? (
        <Banner tone="warning" message={t("attendance.truncated")} />
      ) : (
        <StaffHoursSection
          shifts={shifts.data}
          now={now}
          showsDayCount={unit === "month"}
          onExport={exportShifts}
        />
      )}
      <SectionHeader title={t("attendance.shiftsTitle")} />
    </>
  );

  return (
    <ScreenContainer
      title={t("attendance.logTitle")}
      isScrollable={false}
      toolbar={toolbar}
      headerActions={
        <IconButton icon="add" label={t("attendance.add")} onPress={() => setIsAdding(true)} />
      }
    >
      <PaginatedList
        result={shifts}
        header={header}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("attendance.emptyTitle")}
            hint={t("attendance.emptyLogHint")}
            action={{ label: t("attendance.add"), onPress: () => setIsAdding(true) }}
          />
        }
        renderItem={({ item }) => (
          <ShiftCard showsStaffName shift={item} onCorrect={setEditedShift} />
        )}
      />
      {editedShift && <EditShiftSheet shift={editedShift} onClose={() => setEditedShift(null)} />}
      {isAdding && (
        <AddShiftSheet
          date={unit === "day" ? period : currentPeriods.day}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ScreenContainer>
  );
}
