import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import EmptyState from "../../../components/EmptyState.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PaginatedList from "../../../components/PaginatedList.js";
import { hasCourseStarted } from "../../../domain/training/course.js";
import { useCourseRoster } from "../../../hooks/training/useCourseRoster.js";
import { useNow } from "../../../hooks/useNow.js";
import CourseHero from "../CourseHero.js";
import EnrollmentStatusBadge from "../EnrollmentStatusBadge.js";
import CertificateNameSheet from "./CertificateNameSheet.js";
import CourseResultSheet from "./CourseResultSheet.js";

export default function CourseRoster({ course }) {
  const { t } = useTranslation();
  const roster = useCourseRoster(course);
  const areResultsOpen = hasCourseStarted(course, useNow()) && !course.cancellation;
  const [selectedEnrollment, setSelectedEnrollment] = useState(null);
  const hint = areResultsOpen ? t("organizer.resultsOpen") : t("organizer.resultsClosed");
  const EnrollmentSheet = selectedEnrollment?.certificateNo
    ? CertificateNameSheet
    : CourseResultSheet;

  function renderEnrollment({ item: enrollment }) {
    const { staffName, businessName, certificateNo } = enrollment;
    return (
      <ListCard>
        <ListRow
          leading={<Avatar name={staffName} />}
          title={staffName}
          subtitle={certificateNo ? `${businessName}\n${certificateNo}` : businessName}
          trailing={<EnrollmentStatusBadge enrollment={enrollment} />}
          onPress={areResultsOpen ? () => setSelectedEnrollment(enrollment) : null}
        />
      </ListCard>
    );
  }

  return (
    <>
      <PaginatedList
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
        renderItem={renderEnrollment}
      />
      {selectedEnrollment && (
        <EnrollmentSheet
          courseId={course.id}
          enrollment={selectedEnrollment}
          onSaved={roster.retry}
          onClose={() => setSelectedEnrollment(null)}
        />
      )}
    </>
  );
}
