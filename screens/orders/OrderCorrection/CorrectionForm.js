import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { editOrder } from "../../../data/orders/commands.js";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { toLineDraft } from "../../../domain/orders/lineDraft.js";
import { orderCorrectionSchema } from "../../../domain/orders/orderFormSchemas.js";
import { toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import { calculateCorrectedPricing } from "../../../domain/orders/orderPricing.js";
import { useOrderMutation } from "../../../hooks/orders/useOrderMutations.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import LineEditor from "../LineEditor/LineEditor.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import { useWeightConfirmation } from "../LineEditor/useWeightConfirmation.js";
import CorrectionSummary from "./CorrectionSummary.js";
import { useExpectedRevision } from "./useExpectedRevision.js";

export default function CorrectionForm({ order, services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(orderCorrectionSchema, {
    lines: order.lines.map(toLineDraft),
    reason: "",
  });
  const { expectedRevision, handleSaveError } = useExpectedRevision(order, form);
  const mutation = useOrderMutation(editOrder, order, {
    getAmount: ({ expectedTotalIdr }) => expectedTotalIdr,
    successMessage: t("orders.correction.saved"),
    onSuccess: () => navigation.goBack(),
    onError: handleSaveError,
  });
  const weightConfirmation = useWeightConfirmation(saveEdit);
  useRepricing(form, mutation.error);

  function saveEdit({ lines, reason }) {
    const { value: pricing } = captureDomainError(() => calculateCorrectedPricing(order, lines));
    // CorrectionSummary shows the error of lines that cannot be priced.
    if (!pricing) return;
    mutation.run({
      orderId: order.id,
      expectedRevision,
      expectedTotalIdr: pricing.totalIdr,
      lines: lines.map(toLineInput),
      reason,
    });
  }

  return (
    <FormScreen
      title={t("orders.correction.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("orders.correction.save")}
      onSubmit={weightConfirmation.confirmWeights}
    >
      <LineEditor
        form={form}
        services={services}
        branchId={order.originBranchId}
        savedLines={order.lines}
      />
      <CorrectionSummary control={form.control} order={order} />
      <FormField
        form={form}
        name="reason"
        label={t("common.reason")}
        placeholder={t("orders.correction.reasonPlaceholder")}
        multiline
      />
      {weightConfirmation.sheet}
    </FormScreen>
  );
}
