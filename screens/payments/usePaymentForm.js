import { useDepositTender } from "../prepaid/order/useDepositTender.js";
import { useTenderForm } from "./useTenderForm.js";

const NO_PAYMENT = { amountIdr: 0, changeIdr: 0 };

/**
 * Pays `balanceIdr` from the deposit of `customerId` first, and the rest with `tenderForm`. `payment`
 * is the `{ amountIdr, changeIdr }` of both, or undefined while the form is invalid.
 */
export function usePaymentForm({ balanceIdr, customerId, isSaving }) {
  const deposit = useDepositTender(customerId, balanceIdr, isSaving);
  const tenderForm = useTenderForm(deposit.remainingBalanceIdr);
  const isCovered = deposit.amountIdr > 0 && deposit.remainingBalanceIdr === 0;
  const isDepositOnly = isCovered || (deposit.amountIdr > 0 && tenderForm.isBlank);
  const otherPayment = isDepositOnly ? NO_PAYMENT : tenderForm.payment;

  return {
    deposit,
    tenderForm,
    isCovered,
    isDepositOnly,
    tenders: isDepositOnly ? deposit.tenders : [...deposit.tenders, ...tenderForm.tenders],
    surplusToDeposit: tenderForm.keepsSurplus && tenderForm.surplus !== null,
    payment: otherPayment && {
      ...otherPayment,
      amountIdr: otherPayment.amountIdr + deposit.amountIdr,
    },
  };
}
