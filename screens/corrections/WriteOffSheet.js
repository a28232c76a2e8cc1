import { useState } from "react";
import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { reverseWriteOff, writeOffOrder } from "../../data/orders/commands.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import BalanceBanner from "../payments/BalanceBanner.js";

/** `kind` is "writeOff" or "writeOffReversal". */
export default function WriteOffSheet({ kind, order, onClose }) {
  const { t } = useTranslation();
  const { id: orderId, code, customerName: name } = order;
  const isReversal = kind === "writeOffReversal";
  // The amount changes only after a rejected save has said so.
  const [amountIdr, setAmountIdr] = useState(isReversal ? order.writtenOffIdr : order.balanceIdr);
  const mutation = useOrderMutation(isReversal ? reverseWriteOff : writeOffOrder, order, {
    getAmount: () => amountIdr,
    successMessage: t(`corrections.${kind}.done`, { code }),
    onSuccess: onClose,
    onError: ({ details }) =>
      setAmountIdr(details?.writtenOffIdr ?? details?.balanceIdr ?? amountIdr),
  });
  const expectation = isReversal
    ? { expectedWrittenOffIdr: amountIdr }
    : { expectedBalanceIdr: amountIdr };

  return (
    <ReasonSheet
      isDestructive={!isReversal}
      title={t(`corrections.${kind}.title`, { code })}
      message={t(`corrections.${kind}.message`, { name })}
      confirmLabel={t(`corrections.${kind}.confirm`, { amountIdr })}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || amountIdr === 0 }}
      onConfirm={(reason) => mutation.run({ orderId, ...expectation, reason })}
      onClose={onClose}
    >
      <BalanceBanner balanceIdr={amountIdr} />
    </ReasonSheet>
  );
}
