import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import BranchPicker from "../../components/BranchPicker.js";
import ChipGroup from "../../components/ChipGroup.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { getBusinessDate, getBusinessMonth, getPeriodUnit } from "../../domain/businessDate.js";
import { useBranchShifts } from "../../hooks/attendance/useAttendance.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { createAttendanceRows } from "./createAttendanceRows.js";
import ShiftCard from "./ShiftCard.js";
import StaffHoursSection from "./StaffHoursSection.js";

export default function AttendanceLogScreen() {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const { shareCsv } = useSharing();
  const { timeZone } = activeBranch;
  const now = useNow();
  const currentPeriods = {
    day: getBusinessDate(now, timeZone),
    month: getBusinessMonth(now, timeZone),
  };
  const [period, setPeriod] = useState(currentPeriods.month);
  const unit = getPeriodUnit(period);
  const shifts = useBranchShifts(activeBranch, period);
  const unitOptions = Object.keys(currentPeriods).map((value) => ({
    value,
    label: t(`attendance.periods.${value}`),
  }));

  function exportShifts() {
    shareCsv({
      title: `${t("tabs.Attendance")} ${activeBranch.name} ${period}`,
      rows: createAttendanceRows(shifts.data, { t, now, timeZone }),
    });
  }

  const toolbar = (
    <>
      <Row>
        <Column fill>
          <ChipGroup
            layout="fill"
            options={unitOptions}
            value={unit}
            onChange={(value) => setPeriod(currentPeriods[value])}
          />
        </Column>
        <BranchPicker />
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
          timeZone={timeZone}
          onExport={exportShifts}
        />
      )}
      <SectionHeader title={t("attendance.shiftsTitle")} />
    </>
  );

  return (
    <ScreenContainer title={t("attendance.logTitle")} isScrollable={false} toolbar={toolbar}>
      <PaginatedList
        result={shifts}
        header={header}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t("attendance.emptyTitle")}
            hint={t("attendance.emptyLogHint")}
          />
        }
        renderItem={({ item }) => <ShiftCard showsStaffName shift={item} />}
      />
    </ScreenContainer>
  );
}
