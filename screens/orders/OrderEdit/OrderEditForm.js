import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import RupiahField from "../../../components/RupiahField.js";
import { editOrder } from "../../../data/orders/commands.js";
import { formatLineSummary } from "../../../domain/orders/lineSummary.js";
import { orderEditFormSchema, toEditFormValues } from "../../../domain/orders/orderEditForm.js";
import { toDeductionsInput, toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import { useOrderMutation } from "../../../hooks/orders/useOrderMutations.js";
import { useFrozenValue } from "../../../hooks/useFrozenValue.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PackageUseCard from "../../prepaid/order/PackageUseCard.js";
import PackageUseProvider, { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import LineEditor from "../LineEditor/LineEditor.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import { useWeightConfirmation } from "../LineEditor/useWeightConfirmation.js";
import EditDetailFields from "./EditDetailFields.js";
import EditOptions from "./EditOptions.js";
import EditSummary from "./EditSummary.js";
import { useBaseOrder } from "./useBaseOrder.js";
import { useEditedPricing } from "./useEditedPricing.js";

function EditFields({ order: liveOrder, customer, services, mutation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(orderEditFormSchema, toEditFormValues(liveOrder));
  const { getPackageInput } = usePackageUse();
  const { order, isRebased } = useBaseOrder(liveOrder, form, mutation.error);
  const { pricing, isRepriced, error } = useEditedPricing(form.control, order, customer);
  const weightConfirmation = useWeightConfirmation(saveEdit);
  useRepricing(form, mutation.error, ({ reward }) =>
    form.setValue("deductions", { ...form.getValues("deductions"), reward }),
  );

  function saveEdit({ lines, deductions, deliveryFeeIdr, dueAt, reason, ...details }) {
    mutation.run({
      orderId: order.id,
      expectedRevision: order.revision,
      expectedTotalIdr: pricing.totalIdr,
      lines: lines.map(toLineInput),
      ...getPackageInput(pricing.lines),
      deductions: toDeductionsInput(deductions),
      deliveryFeeIdr,
      details,
      dueAt: dueAt?.toISOString() ?? null,
      reason,
    });
  }

  function submitEdit(values) {
    if (!isRepriced) saveEdit(values);
    else if (values.reason !== "") weightConfirmation.confirmWeights(values);
    else form.setError("reason", { message: "order/reason-required" }, { shouldFocus: true });
  }

  return (
    <FormScreen
      title={t("corrections.edit.title")}
      form={form}
      mutation={error ? { ...mutation, error, isDisabled: true } : mutation}
      submitLabel={t("corrections.edit.save")}
      onSubmit={submitEdit}
    >
      {isRebased && (
        <Banner
          tone="warning"
          icon="sync-outline"
          title={t("corrections.edit.conflictTitle")}
          message={t("corrections.edit.conflictMessage", {
            summary: formatLineSummary(order.lines),
          })}
        />
      )}
      <Banner
        tone="neutral"
        icon="receipt-outline"
        title={`${order.code} · ${order.customerName}`}
        message={order.status === "delivered" && t("corrections.edit.deliveredMessage")}
      />
      <LineEditor
        form={form}
        services={services}
        branchId={order.originBranchId}
        savedLines={order.lines}
      />
      <PackageUseCard control={form.control} />
      <EditOptions form={form} order={order} customer={customer} />
      {(order.delivery || order.deliveryFeeIdr > 0) && (
        <FormField form={form} name="deliveryFeeIdr" as={RupiahField} label={t("deliveries.fee")} />
      )}
      {isRepriced && pricing && <EditSummary order={order} pricing={pricing} />}
      {isRepriced && (
        <FormField
          form={form}
          name="reason"
          label={t("common.reason")}
          hint={t("corrections.edit.reasonHint")}
          placeholder={t("corrections.edit.reasonPlaceholder")}
          multiline
        />
      )}
      <EditDetailFields form={form} order={order} />
      {weightConfirmation.sheet}
    </FormScreen>
  );
}

export default function OrderEditForm({ order, customer, packages, services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useOrderMutation(editOrder, order, {
    getAmount: ({ expectedTotalIdr }) => expectedTotalIdr,
    successMessage: t("corrections.edit.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const records = useFrozenValue({ order, customer }, mutation.isPending || mutation.isSuccess);

  return (
    <PackageUseProvider
      customerId={order.customerId}
      packages={packages}
      savedLines={records.order.lines}
      mutation={mutation}
    >
      <EditFields {...records} services={services} mutation={mutation} />
    </PackageUseProvider>
  );
}
