import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import { groupBy } from "../../domain/collections.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useEnrollments } from "../../hooks/training/useEnrollments.js";
import { useHasRole } from "../../hooks/useSession.js";
import EnrollmentCard from "./EnrollmentCard.js";

export default function EnrollmentList({ onBrowse }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const enrollments = useEnrollments();
  const enrollmentsByCourseId = groupBy(enrollments.data ?? [], ({ courseId }) => courseId);

  return (
    <PaginatedList
      result={enrollments}
      data={[...enrollmentsByCourseId.values()]}
      keyExtractor={([{ courseId }]) => courseId}
      emptyState={
        <EmptyState
          illustration="certificate"
          title={t("enrollments.emptyTitle")}
          hint={isOwner ? t("enrollments.noTeamHint") : t("enrollments.notEnrolledHint")}
          action={{ label: t("enrollments.browse"), icon: "calendar-outline", onPress: onBrowse }}
        />
      }
      renderItem={({ item }) => <EnrollmentCard enrollments={item} />}
    />
  );
}
