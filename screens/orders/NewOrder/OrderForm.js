import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DiscardGuard from "../../../components/DiscardGuard.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { createLineDraft } from "../../../domain/orders/lineDraft.js";
import { orderLinesSchema } from "../../../domain/orders/orderFormSchemas.js";
import { toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import LineEditor from "../LineEditor/LineEditor.js";
import { useRepricing } from "../LineEditor/useRepricing.js";
import CheckoutFooter from "./CheckoutFooter.js";
import CustomerCard from "./CustomerCard.js";
import OrderOptions from "./OrderOptions.js";

const DEFAULT_OPTIONS = {
  dueAt: null,
  deliveryRequest: null,
  pieceCount: null,
  fragrance: "",
  note: "",
  photos: [],
  discountIdr: 0,
  pointsRedeemed: 0,
  reward: null,
};

// A separate subscriber, so that the first keystroke does not re-render the whole form.
function DraftGuard({ control, hasOptions, isSubmitted }) {
  const { isDirty } = useFormState({ control });
  return <DiscardGuard hasUnsavedChanges={(isDirty || hasOptions) && !isSubmitted} />;
}

export default function OrderForm({ customer, services, createOrder, onChangeCustomer }) {
  const { t } = useTranslation();
  const { selectedBranchId, activeBranch, getBranch } = useSession();
  const cashSession = useOwnCashSession().data;
  const [branchId, setBranchId] = useState(null);
  const branch = getBranch(branchId ?? selectedBranchId ?? cashSession?.branchId) ?? activeBranch;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const lastService = services.find((service) => service.id === customer.lastServiceId);
  const form = useSchemaForm(orderLinesSchema, {
    lines: lastService ? [{ ...createLineDraft(lastService), autoFocus: true }] : [],
  });

  function updateOptions(changes) {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }

  useRepricing(form, createOrder.error, ({ reward }) => updateOptions({ reward }));

  function changeCustomer(newCustomer) {
    // The points and the address belonged to the previous customer.
    updateOptions({ pointsRedeemed: 0, reward: null, deliveryRequest: null });
    onChangeCustomer(newCustomer);
  }

  function saveOrder({ lines, expectedTotalIdr, sessionId, tenders }) {
    const { photos, deliveryRequest, reward, dueAt, ...details } = options;
    const input = {
      ...details,
      branchId: branch.id,
      customerId: customer.id,
      lines: lines.map(toLineInput),
      rewardId: reward?.id ?? null,
      dueAt: dueAt?.toISOString() ?? null,
      expectedTotalIdr,
      sessionId,
      tenders,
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
          mutation={createOrder}
          onSave={saveOrder}
        />
      }
    >
      <CustomerCard
        customer={customer}
        branch={branch}
        onChangeCustomer={changeCustomer}
        onChangeBranch={setBranchId}
      />
      <LineEditor form={form} services={services} />
      <OrderOptions
        form={form}
        customer={customer}
        timeZone={branch.timeZone}
        options={options}
        onChange={updateOptions}
      />
      <DraftGuard
        control={form.control}
        hasOptions={options !== DEFAULT_OPTIONS}
        isSubmitted={Boolean(createOrder.pendingSave)}
      />
    </ScreenContainer>
  );
}
