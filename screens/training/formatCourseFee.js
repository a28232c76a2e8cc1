/** `feeIdr` is null for a course whose organizer has not stated one. */
export function formatCourseFee(t, { feeIdr }) {
  if (feeIdr === null) return t("courses.feeUnknown");
  return feeIdr === 0 ? t("courses.free") : t("courses.feePerPerson", { feeIdr });
}
