import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import EmptySection from "../../components/EmptySection.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useOwnShifts } from "../../hooks/attendance/useAttendance.js";
import { useHasRole } from "../../hooks/useSession.js";
import ClockCard from "./ClockCard.js";
import ShiftCard from "./ShiftCard.js";

export default function AttendanceScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const shifts = useOwnShifts();

  const header = shifts.data && (
    <>
      <ClockCard lastShift={shifts.data.find((shift) => !shift.isVoided)} />
      {isOwner && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="people-outline" tone="violet" />}
            title={t("attendance.logTitle")}
            subtitle={t("attendance.logHint")}
            onPress={() => navigation.navigate("AttendanceLog")}
          />
        </ListCard>
      )}
      <SectionHeader title={t("attendance.ownHistory")} />
    </>
  );

  return (
    <ScreenContainer
      title={t("tabs.Attendance")}
      isScrollable={false}
      headerActions={<BranchPicker />}
    >
      <PaginatedList
        result={shifts}
        header={header}
        skeletonHeights={[290, 110, 110]}
        emptyState={
          <EmptySection
            illustration="clock"
            title={t("attendance.emptyTitle")}
            hint={t("attendance.emptyHint")}
          />
        }
        renderItem={({ item }) => <ShiftCard shift={item} />}
      />
    </ScreenContainer>
  );
}
