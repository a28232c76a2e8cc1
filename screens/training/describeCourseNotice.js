export function describeCourseNotice(t, { courseTitle, isCourseCancelled }) {
  return {
    title: isCourseCancelled ? t("courseNotices.cancelled") : t("courseNotices.moved"),
    body: courseTitle,
  };
}
