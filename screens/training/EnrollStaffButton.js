import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { getFreeSeatCount } from "../../domain/training/course.js";
import { useNeedsEmailVerification } from "../../hooks/account/useAuthUser.js";
import EnrollStaffSheet from "./EnrollStaffSheet.js";

export default function EnrollStaffButton({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsVerification = useNeedsEmailVerification();
  const [isOpen, setIsOpen] = useState(false);
  const isFull = getFreeSeatCount(course) === 0;

  function startEnrollment() {
    if (needsVerification) navigation.navigate("EmailVerification");
    else setIsOpen(true);
  }

  return (
    <>
      <Button
        icon="person-add-outline"
        label={isFull ? t("courses.full") : t("enrollments.enrollTitle")}
        disabled={isFull}
        onPress={startEnrollment}
      />
      {isOpen && <EnrollStaffSheet course={course} onClose={() => setIsOpen(false)} />}
    </>
  );
}
