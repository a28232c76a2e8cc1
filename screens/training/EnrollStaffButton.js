import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { getFreeSeatCount } from "../../domain/training/course.js";
import EnrollStaffSheet from "./EnrollStaffSheet.js";

export default function EnrollStaffButton({ course }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isFull = getFreeSeatCount(course) === 0;

  return (
    <>
      <Button
        icon="person-add-outline"
        label={isFull ? t("courses.full") : t("enrollments.enrollTitle")}
        disabled={isFull}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EnrollStaffSheet course={course} onClose={() => setIsOpen(false)} />}
    </>
  );
}
