import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import PendingSaveSheet from "../../../components/saves/PendingSaveSheet.js";
import { recordDuesPayment } from "../../../data/community/commands.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { formatReceiptNumber } from "../../../domain/community/duesReceipt.js";
import { useMemberPaymentMutation } from "../../../hooks/community/useCommunityMutation.js";
import { showToast } from "../../../hooks/useToastStore.js";
import PaymentMethodPicker from "../../payments/PaymentMethodPicker.js";

/** Records a payment of `bill`'s whole balance. */
export default function MarkPaidAction({ bill, onClose }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState("cash");
  const recordPayment = useMemberPaymentMutation(recordDuesPayment, {
    memberId: bill.memberId,
    memberName: bill.memberName,
    onSuccess({ receiptNumber }) {
      showToast(
        t("community.bills.markedPaid", {
          name: bill.memberName,
          number: formatReceiptNumber(receiptNumber),
        }),
      );
      onClose();
    },
  });

  function markPaid() {
    const amountIdr = getBillBalance(bill);
    recordPayment.run({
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
      {recordPayment.pendingSave && (
        <PendingSaveSheet save={recordPayment.pendingSave} onClose={onClose} />
      )}
    </>
  );
}
