import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import { recordDuesPayment } from "../../../data/community/commands.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { formatReceiptNumber } from "../../../domain/community/duesReceipt.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { showToast } from "../../../hooks/useToastStore.js";
import PaymentMethodPicker from "../../payments/PaymentMethodPicker.js";

/** Records a payment of `bill`'s whole balance. */
export default function MarkPaidAction({ bill, onPaid }) {
  const { t } = useTranslation();
  const paymentId = useDocumentId();
  const [method, setMethod] = useState("cash");
  const recordPayment = useCommunityMutation(recordDuesPayment, {
    onSuccess({ receiptNumber }) {
      showToast(
        t("community.bills.markedPaid", {
          name: bill.memberName,
          number: formatReceiptNumber(receiptNumber),
        }),
      );
      onPaid();
    },
  });

  function markPaid() {
    const amountIdr = getBillBalance(bill);
    recordPayment.run({
      paymentId,
      memberId: bill.memberId,
      billIds: [bill.id],
      amountIdr,
      method,
      note: "",
    });
  }

  return (
    <>
      <PaymentMethodPicker value={method} onChange={setMethod} />
      <ErrorText error={recordPayment.error} />
      <SaveButton
        mutation={recordPayment}
        icon="checkmark"
        label={t("community.bills.markPaid")}
        onPress={markPaid}
      />
    </>
  );
}
