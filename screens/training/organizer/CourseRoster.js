import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import EmptyState from "../../../components/EmptyState.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PaginatedList from "../../../components/PaginatedList.js";
import { canRecordResults } from "../../../domain/training/course.js";
import { useCourseRoster } from "../../../hooks/training/useCourseRoster.js";
import { useNow } from "../../../hooks/useNow.js";
import CourseHero from "../CourseHero.js";
import EnrollmentStatusBadge from "../EnrollmentStatusBadge.js";
import CourseResultSheet from "./CourseResultSheet.js";

export default function CourseRoster({ course }) {
  const { t } = useTranslation();
  const roster = useCourseRoster(course);
  const areResultsOpen = canRecordResults(course, useNow());
  const [selectedEnrollment, setSelectedEnrollment] = useState(null);
  const hint = areResultsOpen ? t("organizer.resultsOpen") : t("organizer.resultsClosed");

  function renderEnrollment({ item: enrollment }) {
    const { staffName, businessName, status, certificateNo } = enrollment;
    const canRecordResult = areResultsOpen && status !== "passed";
    return (
      <ListCard>
        <ListRow
          leading={<Avatar name={staffName} />}
          title={staffName}
          subtitle={certificateNo ? `${businessName}\n${certificateNo}` : businessName}
          trailing={<EnrollmentStatusBadge status={status} />}
          onPress={canRecordResult ? () => setSelectedEnrollment(enrollment) : null}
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
            {course.enrolledCount > 0 && <Banner message={hint} />}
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
        <CourseResultSheet
          courseId={course.id}
          enrollment={selectedEnrollment}
          onSaved={roster.retry}
          onClose={() => setSelectedEnrollment(null)}
        />
      )}
    </>
  );
}
