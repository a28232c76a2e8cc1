import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import TextButton from "../../components/TextButton.js";
import { dismissCourseNotice } from "../../data/training/enrollments.js";
import { getNoticeField } from "../../domain/training/enrollment.js";
import { useCourseEnrollments } from "../../hooks/training/useEnrollments.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";

/** Shows a course's cancellation, or its change of schedule until the user dismisses the notice. */
export default function CourseNoticeBanner({ course: { id, cancellation } }) {
  const { t } = useTranslation();
  const noticeField = getNoticeField(useSession().staff);
  const isUnread = useCourseEnrollments(id).data?.some((enrollment) => enrollment[noticeField]);
  const mutation = useMutation(dismissCourseNotice, { onError: useErrorToast() });
  const action = isUnread && (
    <TextButton
      tone={cancellation ? "danger" : "warning"}
      label={t("courseNotices.dismiss")}
      disabled={mutation.isDisabled || mutation.isPending}
      onPress={() => mutation.run(id)}
    />
  );

  if (cancellation) {
    return (
      <Banner
        tone="danger"
        icon="close-circle-outline"
        title={t("courseNotices.cancelled")}
        message={cancellation.reason ?? t("errors.course/no-organizer")}
        action={action}
      />
    );
  }
  if (!isUnread) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={t("courseNotices.moved")}
      message={t("courseNotices.movedHint")}
      action={action}
    />
  );
}
