import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { deleteCourse } from "../../../data/training/courses.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function DeleteCourseSheet({ course: { id, title }, onDeleted, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(deleteCourse, {
    successMessage: t("organizer.deleted"),
    onSuccess: onDeleted,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("organizer.deleteTitle")}
      message={t("organizer.deleteMessage", { title })}
      confirmLabel={t("organizer.delete")}
      mutation={mutation}
      onConfirm={() => mutation.run(id)}
      onClose={onClose}
    />
  );
}
