import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { useDeleteCourse } from "../../../hooks/useCourses.js";

export default function DeleteCourseSheet({ course: { id, title }, onDeleted, onClose }) {
  const { t } = useTranslation();
  const deleteCourse = useDeleteCourse({
    successMessage: t("organizer.deleted"),
    onSuccess: onDeleted,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("organizer.deleteTitle")}
      message={t("organizer.deleteMessage", { title })}
      confirmLabel={t("organizer.delete")}
      mutation={deleteCourse}
      onConfirm={() => deleteCourse.run(id)}
      onClose={onClose}
    />
  );
}
