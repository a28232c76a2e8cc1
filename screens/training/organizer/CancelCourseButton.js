import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { cancelCourse } from "../../../data/training/courses.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function CancelCourseButton({ course: { id: courseId, title } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useMutation(cancelCourse, {
    successMessage: t("organizer.cancelled"),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <Button
        variant="dangerTonal"
        size="small"
        label={t("organizer.cancel")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={t("organizer.cancelTitle")}
          message={t("organizer.cancelMessage", { title })}
          confirmLabel={t("organizer.cancelConfirm")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ courseId, reason })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
