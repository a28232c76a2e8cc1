import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import Text from "../../components/Text.js";
import { reopenComplaint } from "../../data/complaints/complaints.js";
import { reopenComplaintSchema } from "../../domain/complaints/complaint.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

const formSchema = reopenComplaintSchema.pick({ reason: true });

export default function ReopenComplaintSheet({ complaintId, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { reason: "" });
  const mutation = useMutation(reopenComplaint, {
    successMessage: t("complaints.reopened"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("complaints.reopenTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("complaints.confirmReopen")}
      onSubmit={({ reason }) => mutation.run({ complaintId, reason })}
      onClose={onClose}
    >
      <Text tone="secondary">{t("complaints.reopenMessage")}</Text>
      <FormField form={form} name="reason" label={t("common.reason")} multiline />
    </FormSheet>
  );
}
