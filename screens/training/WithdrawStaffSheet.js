import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { withdrawStaff } from "../../data/training/enrollments.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function WithdrawStaffSheet({ enrollment, onClose }) {
  const { t } = useTranslation();
  const { staffName, courseTitle } = enrollment;
  const mutation = useMutation(withdrawStaff, {
    successMessage: t("enrollments.withdrawn", { staffName }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("enrollments.withdrawTitle")}
      message={t("enrollments.withdrawMessage", { staffName, courseTitle })}
      confirmLabel={t("enrollments.withdraw")}
      mutation={mutation}
      onConfirm={() => mutation.run(enrollment)}
      onClose={onClose}
    />
  );
}
