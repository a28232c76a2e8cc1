import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { createLineDraft, hasTypedQuantity } from "../../../domain/orders/lineDraft.js";
import { getManualDueAt } from "../../../domain/orders/orderEdit.js";
import { newOrderFormSchema } from "../../../domain/orders/orderFormSchemas.js";
import { listBranchServices } from "../../../domain/services/branchPrices.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import CheckoutFooter from "../NewOrder/CheckoutFooter.js";
import { createDefaultValues, toSaleInput } from "../NewOrder/orderFormValues.js";
import SaleFields from "../NewOrder/SaleFields.js";

/** Starts with the services that the customer asked for, or else with their usual one. */
function createWeighingValues({ order, customer }, services, fragrances) {
  const requestedLines = order.requestedServiceIds
    .flatMap((serviceId) => services.filter(({ id }) => id === serviceId))
    .map((service, index) => ({ ...createLineDraft(service), autoFocus: index === 0 }));
  return {
    ...createDefaultValues(customer, services, fragrances),
    ...(requestedLines.length > 0 && { lines: requestedLines }),
    pieceCount: String(order.pieceCount ?? ""),
    fragrance: order.fragrance,
  };
}

export default function WeighingForm({ order, customer, services, mutation }) {
  const { t } = useTranslation();
  const { business, getBranch } = useSession();
  const { getPackageInput } = usePackageUse();
  const branch = getBranch(order.originBranchId);
  const form = useSchemaForm(
    newOrderFormSchema,
    createWeighingValues(
      { order, customer },
      listBranchServices(services, branch.id),
      business.fragrances,
    ),
  );
  const hasQuantity = useWatch({ control: form.control, name: "lines", compute: hasTypedQuantity });
  const [changedOptions, setChangedOptions] = useState(null);
  const options = {
    ...order.deductions,
    deliveryFeeIdr: order.deliveryFeeIdr,
    dueAt: getManualDueAt(order),
    note: order.note,
    photos: [],
    ...changedOptions,
  };

  function updateOptions(changes) {
    setChangedOptions((previousChanges) => ({ ...previousChanges, ...changes }));
  }

  useRepricing(form, mutation.error, ({ reward }) => updateOptions({ reward }));

  function saveWeighing(checkout) {
    const input = {
      ...toSaleInput(form.getValues(), options, checkout),
      ...getPackageInput(checkout.lines),
    };
    mutation.run(
      { ...input, orderId: order.id, customerId: customer.id },
      { photos: options.photos },
    );
  }

  return (
    <ScreenContainer
      isForm
      title={t("weighing.title")}
      hasUnsavedChanges={(hasQuantity || changedOptions !== null) && !mutation.pendingSave}
      footer={
        <CheckoutFooter
          form={form}
          options={options}
          branchId={order.branchId}
          customerId={customer.id}
          mutation={mutation}
          onSave={saveWeighing}
        />
      }
    >
      <Banner
        tone="violet"
        icon="scale-outline"
        title={`${order.code} · ${order.customerName}`}
        message={order.note}
      />
      <SaleFields
        form={form}
        services={services}
        customer={customer}
        branch={branch}
        options={options}
        hasDelivery={false}
        onChange={updateOptions}
      />
    </ScreenContainer>
  );
}
