import { useTranslation } from "react-i18next";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { revokeCertificate } from "../../../data/training/enrollments.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function RevokeCertificateSheet({
  courseId,
  enrollment: { certificateNo, staffName },
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const mutation = useMutation(revokeCertificate, {
    successMessage: t("certificate.revoked"),
    onSuccess() {
      onClose();
      onSaved();
    },
  });

  return (
    <ReasonSheet
      title={t("organizer.revokeTitle")}
      message={t("organizer.revokeMessage", { certificateNo, staffName })}
      confirmLabel={t("organizer.revoke")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ courseId, certificateNo, reason })}
      onClose={onClose}
    />
  );
}
