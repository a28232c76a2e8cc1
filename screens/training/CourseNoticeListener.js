import { useTranslation } from "react-i18next";
import { useCourseNotices } from "../../hooks/training/useEnrollments.js";
import { useNewRecordNotification } from "../../hooks/useNewRecordNotification.js";
import { describeCourseNotice } from "./describeCourseNotice.js";

export default function CourseNoticeListener() {
  const { t } = useTranslation();

  useNewRecordNotification(useCourseNotices(), (notice) => describeCourseNotice(t, notice));
  return null;
}
