import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import QueryView from "../../components/QueryView.js";
import Sheet from "../../components/Sheet.js";
import TextButton from "../../components/TextButton.js";
import { useStaffList } from "../../hooks/staff/useStaff.js";
import { useCourseEnrollments } from "../../hooks/training/useEnrollments.js";
import { combineResults } from "../../hooks/useLiveData.js";
import EnrollStaffRow from "./EnrollStaffRow.js";
import SeatBadge from "./SeatBadge.js";

export default function EnrollStaffSheet({ course, onClose }) {
  const { t } = useTranslation();
  const staffList = useStaffList({ active: true });
  const result = combineResults({
    staffMembers: staffList,
    enrollments: useCourseEnrollments(course.id),
  });

  return (
    <Sheet
      title={t("enrollments.enrollTitle")}
      headerRight={<SeatBadge course={course} />}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <OfflineBanner />
      {course.seatsPerBusiness !== null && (
        <Banner message={t("courses.seatLimit", { count: course.seatsPerBusiness })} />
      )}
      <QueryView result={result} skeletonHeights={[72, 72, 72]}>
        {({ staffMembers, enrollments }) => (
          <Column>
            {staffMembers.map((staff) => (
              <EnrollStaffRow
                key={staff.id}
                course={course}
                staff={staff}
                enrollment={enrollments.find(({ staffId }) => staffId === staff.id)}
              />
            ))}
            {staffList.hasMore && (
              <TextButton label={t("enrollments.moreStaff")} onPress={staffList.loadMore} />
            )}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
