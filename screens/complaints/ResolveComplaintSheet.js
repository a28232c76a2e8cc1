import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import RadioList from "../../components/RadioList.js";
import { resolveComplaint } from "../../data/complaints/complaints.js";
import { COMPLAINT_OUTCOMES, resolutionSchema } from "../../domain/complaints/complaint.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { OUTCOME_TILES } from "./complaintDisplay.js";

export default function ResolveComplaintSheet({ complaintId, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(resolutionSchema, { outcome: null, outcomeNote: "" });
  const outcome = useWatch({ control: form.control, name: "outcome" });
  const mutation = useMutation(resolveComplaint, {
    successMessage: t("complaints.resolved"),
    onSuccess: onClose,
  });
  const outcomeOptions = COMPLAINT_OUTCOMES.map((value) => ({
    value,
    label: t(`complaints.outcomes.${value}`),
    ...OUTCOME_TILES[value],
  }));

  return (
    <FormSheet
      title={t("complaints.resolveTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("complaints.confirmResolve")}
      onSubmit={(resolution) => mutation.run({ complaintId, ...resolution })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="outcome"
        as={RadioList}
        options={outcomeOptions}
        hint={outcome === "compensated" && t("complaints.compensationHint")}
      />
      <FormField form={form} name="outcomeNote" label={t("complaints.outcomeNote")} multiline />
    </FormSheet>
  );
}
