import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import { correctCertificateName } from "../../../data/training/enrollments.js";
import { certificateNameSchema } from "../../../domain/training/enrollment.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function CertificateNameSheet({
  courseId,
  enrollment: { certificateNo, staffName },
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(certificateNameSchema, { courseId, certificateNo, staffName });
  const mutation = useMutation(correctCertificateName, {
    successMessage: t("organizer.nameSaved"),
    onSuccess() {
      onClose();
      onSaved();
    },
  });

  return (
    <FormSheet
      title={t("organizer.nameTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("organizer.saveName")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="staffName"
        icon="ribbon-outline"
        label={t("organizer.name")}
        hint={t("organizer.nameHint", { certificateNo })}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
