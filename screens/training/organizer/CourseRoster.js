import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import ListRow from "../../../components/ListRow.js";
import { hasCourseStarted } from "../../../domain/training/course.js";
import { useCourseRoster } from "../../../hooks/training/useCourseRoster.js";
import { useNow } from "../../../hooks/useNow.js";
import CourseHero from "../CourseHero.js";
import EnrollmentStatusBadge from "../EnrollmentStatusBadge.js";
import CertificateMenuSheet from "./CertificateMenuSheet.js";
import CertificateNameSheet from "./CertificateNameSheet.js";
import CourseResultSheet from "./CourseResultSheet.js";
import RevokeCertificateSheet from "./RevokeCertificateSheet.js";

const SHEETS = {
  result: CourseResultSheet,
  menu: CertificateMenuSheet,
  name: CertificateNameSheet,
  revoke: RevokeCertificateSheet,
};

export default function CourseRoster({ course }) {
  const { t } = useTranslation();
  const roster = useCourseRoster(course);
  const areResultsOpen = hasCourseStarted(course, useNow()) && !course.cancellation;
  const [sheet, setSheet] = useState(null);
  const hint = areResultsOpen ? t("organizer.resultsOpen") : t("organizer.resultsClosed");
  const EnrollmentSheet = sheet && SHEETS[sheet.name];

  function renderEnrollment(enrollment) {
    const { staffName, businessName, certificateNo } = enrollment;
    const openSheet = () => setSheet({ name: certificateNo ? "menu" : "result", enrollment });
    return (
      <ListRow
        leading={<Avatar name={staffName} />}
        title={staffName}
        subtitle={certificateNo ? `${businessName}\n${certificateNo}` : businessName}
        trailing={<EnrollmentStatusBadge enrollment={enrollment} />}
        onPress={areResultsOpen ? openSheet : null}
      />
    );
  }

  return (
    <>
      <GroupedList
        result={roster}
        header={
          <>
            <CourseHero course={course} />
            {course.cancellation && (
              <Banner
                tone="danger"
                title={t("courseNotices.cancelled")}
                message={t("organizer.cancelledHint")}
              />
            )}
            {!course.cancellation && course.enrolledCount > 0 && <Banner message={hint} />}
          </>
        }
        emptyState={
          <EmptyState
            illustration="people"
            title={t("organizer.emptyRosterTitle")}
            hint={t("organizer.emptyRosterHint")}
          />
        }
        renderRow={renderEnrollment}
      />
      {sheet && (
        <EnrollmentSheet
          courseId={course.id}
          enrollment={sheet.enrollment}
          onOpenSheet={(name) => setSheet({ ...sheet, name })}
          onSaved={roster.retry}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
