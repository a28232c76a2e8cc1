import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import ReasonField from "../../components/ReasonField.js";
import Text from "../../components/Text.js";
import { refundOrder } from "../../data/payments/commands.js";
import { getRefundBranchId } from "../../domain/orders/orderAccess.js";
import { refundSchema } from "../../domain/payments/paymentSchemas.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import PaymentMethodPicker from "./PaymentMethodPicker.js";
import RefundDueBanner from "./RefundDueBanner.js";
import { useRequiredCashSession } from "./useRequiredCashSession.js";

export default function RefundSheet({ order, onClose }) {
  const { t } = useTranslation();
  // The amount changes only after a rejected save has said so.
  const [refundDueIdr, setRefundDueIdr] = useState(order.refundDueIdr);
  const branchId = getRefundBranchId(useSession().staff, order, useOwnCashSession().data);
  const cashSession = useRequiredCashSession(branchId);
  const form = useSchemaForm(refundSchema, { method: "cash", reason: order.cancelReason ?? "" });
  const mutation = useOrderMutation(refundOrder, order, {
    getAmount: () => refundDueIdr,
    onSuccess({ amountIdr }) {
      showToast(t("payments.refund.done", { refundDueIdr: -amountIdr }));
      onClose();
    },
    onError: ({ details }) => setRefundDueIdr(details?.refundDueIdr ?? refundDueIdr),
  });

  function submitRefund(refund) {
    const input = {
      orderId: order.id,
      expectedRefundDueIdr: refundDueIdr,
      ...refund,
    };
    cashSession.runInSession((sessionId) => mutation.run({ ...input, sessionId }));
  }

  return (
    <FormSheet
      title={t("payments.refund.title")}
      form={form}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || cashSession.isLoading }}
      submitLabel={t("payments.refund.confirm", { refundDueIdr })}
      onSubmit={submitRefund}
      onClose={onClose}
    >
      <RefundDueBanner refundDueIdr={refundDueIdr} />
      <Text tone="secondary">{t("payments.refund.message", { name: order.customerName })}</Text>
      <FormField form={form} name="method" as={PaymentMethodPicker} />
      <FormField form={form} name="reason" as={ReasonField} multiline />
      {cashSession.prompt}
    </FormSheet>
  );
}
