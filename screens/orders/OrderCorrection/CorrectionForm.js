import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { correctOrderLines } from "../../../data/orders/orderCorrections.js";
import { toLineDraft } from "../../../domain/orders/lineDraft.js";
import { orderCorrectionSchema } from "../../../domain/orders/orderFormSchemas.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import LineEditor from "../LineEditor/LineEditor.js";
import { useWeightConfirmation } from "../LineEditor/useWeightConfirmation.js";
import CorrectionSummary from "./CorrectionSummary.js";

export default function CorrectionForm({ order, services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctionId = useDocumentId();
  const form = useSchemaForm(orderCorrectionSchema, {
    lines: order.lines.map(toLineDraft),
    reason: "",
  });
  const correctLines = useMutation(correctOrderLines, {
    successMessage: t("orders.correction.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const weightConfirmation = useWeightConfirmation((correction) =>
    correctLines.run({ correctionId, orderId: order.id, ...correction }),
  );

  return (
    <FormScreen
      title={t("orders.correction.title")}
      form={form}
      mutation={correctLines}
      submitLabel={t("orders.correction.save")}
      onSubmit={weightConfirmation.confirmWeights}
    >
      <LineEditor form={form} services={services} savedLines={order.lines} />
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
