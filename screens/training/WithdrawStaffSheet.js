import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { useWithdrawStaff } from "../../hooks/useEnrollments.js";

export default function WithdrawStaffSheet({ enrollment, onClose }) {
  const { t } = useTranslation();
  const { staffName, courseTitle } = enrollment;
  const withdrawStaff = useWithdrawStaff({
    successMessage: t("enrollments.withdrawn", { staffName }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("enrollments.withdrawTitle")}
      message={t("enrollments.withdrawMessage", { staffName, courseTitle })}
      confirmLabel={t("enrollments.withdraw")}
      mutation={withdrawStaff}
      onConfirm={() => withdrawStaff.run(enrollment)}
      onClose={onClose}
    />
  );
}
