import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { createLineDraft } from "../../../domain/orders/lineDraft.js";
import { newOrderFormSchema } from "../../../domain/orders/orderFormSchemas.js";
import { toDeductionsInput, toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import { listValidPackages } from "../../../domain/prepaid/balances.js";
import { listBranchServices } from "../../../domain/services/branchPrices.js";
import { findLastFragrance } from "../../../domain/services/fragrances.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import PackageUseCard from "../../prepaid/order/PackageUseCard.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";
import LineEditor from "../LineEditor/LineEditor.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import CheckoutFooter from "./CheckoutFooter.js";
import CustomerCard from "./CustomerCard.js";
import OrderBill from "./OrderBill.js";
import { FragranceField, PieceCountError, PieceCountField } from "./OrderDetailFields.js";
import OrderDraftGuard from "./OrderDraftGuard.js";
import OrderOptions from "./OrderOptions.js";
import { useBranchRepricing } from "./useBranchRepricing.js";

const DEFAULT_OPTIONS = {
  dueAt: null,
  deliveryRequest: null,
  note: "",
  photos: [],
  discountIdr: 0,
  discountPercent: null,
  pointsRedeemed: 0,
  reward: null,
};

/** Prefers a service that a package covers, and among several the customer's last one. */
function findUsualService(customer, services) {
  const coveredIds = listValidPackages(customer, new Date()).flatMap(
    ({ serviceIds }) => serviceIds,
  );
  const coveredServices = services.filter(({ id }) => coveredIds.includes(id));
  const isLastService = ({ id }) => id === customer.lastServiceId;
  return coveredServices.find(isLastService) ?? coveredServices[0] ?? services.find(isLastService);
}

/** A returning customer starts with their usual service and last fragrance. */
function createDefaultValues(customer, services, fragrances) {
  const service = findUsualService(customer, services);
  return {
    lines: service ? [{ ...createLineDraft(service), autoFocus: true, isSuggested: true }] : [],
    pieceCount: "",
    fragrance: findLastFragrance(customer, fragrances),
  };
}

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

  function updateOptions(changes) {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }

  useRepricing(form, createOrder.error, ({ reward }) => updateOptions({ reward }));
  useBranchRepricing(form, services, branch.id);

  function changeCustomer(newCustomer) {
    // The points and the address belonged to the previous customer.
    updateOptions({ pointsRedeemed: 0, reward: null, deliveryRequest: null });
    if (form.getValues("fragrance") === findLastFragrance(customer, business.fragrances)) {
      form.setValue("fragrance", findLastFragrance(newCustomer, business.fragrances));
    }
    onChangeCustomer(newCustomer);
  }

  function saveOrder({ lines, ...payment }) {
    const { pieceCount, fragrance } = newOrderFormSchema.parse(form.getValues());
    const { photos, deliveryRequest, reward, dueAt, ...details } = options;
    const input = {
      ...details,
      ...toDeductionsInput({ ...details, reward }),
      ...payment,
      ...getPackageInput(lines),
      pieceCount,
      fragrance,
      branchId: branch.id,
      customerId: customer.id,
      lines: lines.map(toLineInput),
      dueAt: dueAt?.toISOString() ?? null,
    };
    createOrder.run(input, { customerName: customer.name, lines, photos, deliveryRequest });
  }

  return (
    <ScreenContainer
      isForm
      title={t("orders.form.title")}
      footer={
        <CheckoutFooter
          form={form}
          options={options}
          branchId={branch.id}
          customerId={customer.id}
          mutation={createOrder}
          onSave={saveOrder}
        />
      }
    >
      {draft && <Banner icon="time-outline" message={t("orders.form.draftRestored")} />}
      <CustomerCard
        customer={customer}
        branch={branch}
        onChangeCustomer={changeCustomer}
        onChangeBranch={setBranchId}
      />
      <LineEditor
        form={form}
        services={services}
        branchId={branch.id}
        weightAccessory={<PieceCountField control={control} />}
        details={
          <>
            <PieceCountError control={control} />
            <FragranceField control={control} />
          </>
        }
      />
      <PackageUseCard control={control} />
      <OrderOptions
        form={form}
        customer={customer}
        branch={branch}
        options={options}
        onChange={updateOptions}
      />
      <OrderBill form={form} options={options} />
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
