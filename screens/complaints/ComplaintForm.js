import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import ListCard from "../../components/ListCard.js";
import { createComplaint } from "../../data/complaints/complaints.js";
import { complaintSchema } from "../../domain/complaints/complaint.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import OrderSummaryRow from "./OrderSummaryRow.js";

const SUGGESTIONS = ["stain", "odor", "missing", "swapped", "damaged", "late"];

export default function ComplaintForm({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const complaintId = useDocumentId();
  const form = useSchemaForm(complaintSchema, { text: "" });
  const mutation = useMutation(createComplaint, {
    successMessage: t("complaints.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const suggestionOptions = SUGGESTIONS.map((name) => {
    const label = t(`complaints.suggestions.${name}`);
    return { value: label, label, icon: "add" };
  });

  function appendSuggestion(suggestion) {
    const text = `${form.getValues("text").trim()} ${suggestion}. `.trimStart();
    form.setValue("text", text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t("complaints.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("complaints.save")}
      onSubmit={({ text }) => mutation.run({ complaintId, orderId: order.id, text })}
    >
      <ListCard>
        <OrderSummaryRow order={order} />
      </ListCard>
      <FormField
        form={form}
        name="text"
        label={t("complaints.text")}
        placeholder={t("complaints.textPlaceholder")}
        multiline
      />
      <ChipGroup
        label={t("complaints.suggestionsLabel")}
        options={suggestionOptions}
        onChange={appendSuggestion}
      />
    </FormScreen>
  );
}
