import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Banner from "../../components/Banner.js";
import IconButton from "../../components/IconButton.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import SectionHeader from "../../components/SectionHeader.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useCourseEnrollments } from "../../hooks/training/useEnrollments.js";
import { useHasRole } from "../../hooks/useSession.js";
import EnrollmentStatusBadge from "./EnrollmentStatusBadge.js";
import WithdrawStaffSheet from "./WithdrawStaffSheet.js";

export default function CourseEnrollmentSection({ courseId, canWithdraw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);
  const enrollments = useCourseEnrollments(courseId);
  const [enrollmentToWithdraw, setEnrollmentToWithdraw] = useState(null);

  function renderAction(enrollment) {
    const { id, staffName, status } = enrollment;
    if (status === "passed") {
      return (
        <IconButton
          icon="ribbon-outline"
          label={t("certificate.viewOf", { staffName })}
          onPress={() => navigation.navigate("Certificate", { enrollmentId: id })}
        />
      );
    }
    if (!canWithdraw || status !== "registered") return null;
    return (
      <IconButton
        icon="close"
        label={t("enrollments.withdrawStaff", { staffName })}
        onPress={() => setEnrollmentToWithdraw(enrollment)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={isOwner ? t("enrollments.teamHeading") : t("enrollments.ownHeading")} />
      <QueryView
        result={enrollments}
        skeletonHeights={[72]}
        emptyState={
          canWithdraw || !isOwner ? (
            <Banner
              icon="ribbon-outline"
              message={isOwner ? t("enrollments.noTeamHint") : t("enrollments.notEnrolledHint")}
            />
          ) : (
            <Banner tone="neutral" message={t("enrollments.noParticipants")} />
          )
        }
      >
        {(records) => (
          <ListCard>
            {records.map((enrollment) => (
              <ListRow
                key={enrollment.id}
                leading={<Avatar name={enrollment.staffName} />}
                title={enrollment.staffName}
                trailing={<EnrollmentStatusBadge enrollment={enrollment} />}
                action={renderAction(enrollment)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {enrollmentToWithdraw && (
        <WithdrawStaffSheet
          enrollment={enrollmentToWithdraw}
          onClose={() => setEnrollmentToWithdraw(null)}
        />
      )}
    </>
  );
}
