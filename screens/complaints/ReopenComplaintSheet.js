import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { reopenComplaint } from "../../data/complaints/complaints.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function ReopenComplaintSheet({ complaintId, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(reopenComplaint, {
    successMessage: t("complaints.reopened"),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("complaints.reopenTitle")}
      message={t("complaints.reopenMessage")}
      confirmLabel={t("complaints.confirmReopen")}
      isDestructive={false}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ complaintId, reason })}
      onClose={onClose}
    />
  );
}
