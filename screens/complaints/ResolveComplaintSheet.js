import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import RadioList from "../../components/RadioList.js";
import { createRewashOrder, resolveComplaint } from "../../data/complaints/complaints.js";
import { COMPLAINT_OUTCOMES } from "../../domain/complaints/complaint.js";
import { resolutionFormSchema } from "../../domain/complaints/rewash.js";
import { toLineInput } from "../../domain/orders/orderInputSchemas.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { showToast } from "../../hooks/useToastStore.js";
import { OUTCOME_TILES } from "./complaintDisplay.js";
import RewashFields from "./RewashFields.js";

export default function ResolveComplaintSheet({ complaint, onClose }) {
  const { t } = useTranslation();
  const { id: complaintId, orderId, orderCode, customerName } = complaint;
  const form = useSchemaForm(resolutionFormSchema, { outcome: null, outcomeNote: "", lines: [] });
  const outcome = useWatch({ control: form.control, name: "outcome" });
  const isRewash = outcome === "rewashed";
  const resolution = useMutation(resolveComplaint, {
    successMessage: t("complaints.resolved"),
    onSuccess: onClose,
  });
  const rewash = useRecoverableMutation(createRewashOrder, {
    scopes: [`complaints/${complaintId}`],
    describeInput: () => ({ subject: `${orderCode} · ${customerName}`, amountIdr: 0 }),
    onSuccess({ code }) {
      showToast(t("complaints.rewash.created", { code }));
      onClose();
    },
  });
  const hints = {
    compensated: t("complaints.compensationHint"),
    rewashed: t("complaints.rewash.hint"),
  };
  const outcomeOptions = COMPLAINT_OUTCOMES.map((value) => ({
    value,
    label: t(`complaints.outcomes.${value}`),
    ...OUTCOME_TILES[value],
  }));

  function saveResolution({ lines, outcomeNote }) {
    if (!isRewash) resolution.run({ complaintId, outcome, outcomeNote });
    else if (lines.length === 0) form.setError("outcome", { message: "complaint/rewash-empty" });
    else rewash.run({ complaintId, outcomeNote, lines: lines.map(toLineInput) });
  }

  return (
    <FormSheet
      title={t("complaints.resolveTitle")}
      form={form}
      mutation={isRewash || rewash.pendingSave ? rewash : resolution}
      submitLabel={isRewash ? t("complaints.rewash.create") : t("complaints.confirmResolve")}
      onSubmit={saveResolution}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="outcome"
        as={RadioList}
        options={outcomeOptions}
        hint={hints[outcome]}
      />
      {isRewash && <RewashFields form={form} orderId={orderId} />}
      <FormField form={form} name="outcomeNote" label={t("complaints.outcomeNote")} multiline />
    </FormSheet>
  );
}
