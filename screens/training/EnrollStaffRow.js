import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ErrorText from "../../components/ErrorText.js";
import ListRow from "../../components/ListRow.js";
import SaveButton from "../../components/SaveButton.js";
import { enrollStaff } from "../../data/training/enrollments.js";
import { getFreeSeatCount } from "../../domain/training/course.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import EnrollmentStatusBadge from "./EnrollmentStatusBadge.js";

export default function EnrollStaffRow({ course, staff, enrollment }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const mutation = useMutation(enrollStaff);

  return (
    <>
      <ListRow
        leading={<Avatar name={staff.name} />}
        title={staff.name}
        subtitle={`${t(`roles.${staff.role}`)} · ${getBranch(staff.branchId).name}`}
        action={
          enrollment ? (
            <EnrollmentStatusBadge enrollment={enrollment} />
          ) : (
            <SaveButton
              mutation={mutation}
              size="small"
              variant="tonal"
              label={t("enrollments.enroll")}
              accessibilityLabel={t("enrollments.enrollStaff", { staffName: staff.name })}
              disabled={getFreeSeatCount(course) === 0}
              onPress={() => mutation.run({ courseId: course.id, staffId: staff.id })}
            />
          )
        }
      />
      <ErrorText error={mutation.error} />
    </>
  );
}
