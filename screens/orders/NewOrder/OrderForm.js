import { useCallback, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { hasTypedQuantity } from "../../../domain/orders/lineDraft.js";
import { newOrderFormSchema } from "../../../domain/orders/orderFormSchemas.js";
import { listBranchServices } from "../../../domain/services/branchPrices.js";
import { findLastFragrance } from "../../../domain/services/fragrances.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import PrepaidSaleMenu from "../../prepaid/order/PrepaidSaleMenu.js";
import CheckoutFooter from "./CheckoutFooter.js";
import CustomerCard from "./CustomerCard.js";
import OrderDraftGuard from "./OrderDraftGuard.js";
import { createDefaultValues, toSaleInput, toUnweighedInput } from "./orderFormValues.js";
import SaleFields from "./SaleFields.js";
import UnweighedFooter from "./UnweighedFooter.js";
import { useBranchRepricing } from "./useBranchRepricing.js";

const DEFAULT_OPTIONS = {
  dueAt: null,
  deliveryRequest: null,
  deliveryFeeIdr: 0,
  note: "",
  photos: [],
  discountIdr: 0,
  discountPercent: null,
  pointsRedeemed: 0,
  reward: null,
};

/** `draft` is the stored draft to continue, or null. */
export default function OrderForm({ customer, services, draft, createOrder, onChangeCustomer }) {
  const { t } = useTranslation();
  const { business, selectedBranchId, activeBranch, getBranch } = useSession();
  const cashSession = useOwnCashSession().data;
  const [branchId, setBranchId] = useState(draft?.branchId);
  const branch = getBranch(branchId ?? selectedBranchId ?? cashSession?.branchId) ?? activeBranch;
  const [options, setOptions] = useState(draft?.options ?? DEFAULT_OPTIONS);
  const form = useSchemaForm(
    newOrderFormSchema,
    draft?.values ??
      createDefaultValues(customer, listBranchServices(services, branch.id), business.fragrances),
  );
  const { control } = form;
  const { getPackageInput } = usePackageUse();
  const hasQuantity = useWatch({ control, name: "lines", compute: hasTypedQuantity });
  const isUnweighed = Boolean(options.deliveryRequest?.pickup) && !hasQuantity;

  const updateOptions = useCallback((changes) => {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }, []);

  useRepricing(form, createOrder.error, ({ reward }) => updateOptions({ reward }));
  useBranchRepricing(form, services, branch.id);

  function changeCustomer(newCustomer) {
    // The points and the address belonged to the previous customer.
    updateOptions({ pointsRedeemed: 0, reward: null, deliveryRequest: null, deliveryFeeIdr: 0 });
    if (form.getValues("fragrance") === findLastFragrance(customer, business.fragrances)) {
      form.setValue("fragrance", findLastFragrance(newCustomer, business.fragrances));
    }
    onChangeCustomer(newCustomer);
  }

  function saveOrder(input, lines) {
    const { photos, deliveryRequest } = options;
    createOrder.run(
      { ...input, ...getPackageInput(lines), branchId: branch.id, customerId: customer.id },
      { customerName: customer.name, lines, photos, deliveryRequest },
    );
  }

  return (
    <ScreenContainer
      isForm
      title={t("orders.form.title")}
      headerActions={business.hasPrepaid && <PrepaidSaleMenu customer={customer} />}
      footer={
        isUnweighed ? (
          <UnweighedFooter
            mutation={createOrder}
            onSave={() => saveOrder(toUnweighedInput(form.getValues(), options), [])}
          />
        ) : (
          <CheckoutFooter
            form={form}
            options={options}
            branchId={branch.id}
            customerId={customer.id}
            mutation={createOrder}
            onSave={(checkout) =>
              saveOrder(toSaleInput(form.getValues(), options, checkout), checkout.lines)
            }
          />
        )
      }
    >
      {draft && <Banner icon="time-outline" message={t("orders.form.draftRestored")} />}
      <CustomerCard
        customer={customer}
        branch={branch}
        onChangeCustomer={changeCustomer}
        onChangeBranch={setBranchId}
      />
      <SaleFields
        form={form}
        services={services}
        customer={customer}
        branch={branch}
        options={options}
        isUnweighed={isUnweighed}
        onChange={updateOptions}
      />
      <OrderDraftGuard
        control={control}
        customer={customer}
        branchId={branchId}
        options={options}
        isChanged={options !== DEFAULT_OPTIONS || Boolean(draft)}
        isSubmitted={createOrder.isPending || Boolean(createOrder.pendingSave)}
      />
    </ScreenContainer>
  );
}
