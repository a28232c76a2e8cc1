import { useState } from "react";
import { DEPOSIT_METHOD } from "../../../domain/payments/payment.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { useCustomer } from "../../../hooks/customers/useCustomers.js";
import { useBlockTapsOnChange } from "../../../hooks/useDoubleTapGuard.js";
import { useFrozenValue } from "../../../hooks/useFrozenValue.js";
import { useSession } from "../../../hooks/useSession.js";

/**
 * The part of `balanceIdr` that the deposit of `customerId` pays. It reads no customer in a business
 * without deposits, or for a null `customerId`.
 */
export function useDepositTender(customerId, balanceIdr, isSaving) {
  const { hasPrepaid } = useSession().business;
  const { data: customer, isLoading } = useCustomer(hasPrepaid ? customerId : null);
  // A listener can deliver the reduced deposit before the save resolves.
  const depositIdr = useFrozenValue(customer ? getBalances(customer).depositIdr : 0, isSaving);
  const [initialDepositIdr, setInitialDepositIdr] = useState(null);
  const [isOn, setIsOn] = useState(true);
  if (customer && initialDepositIdr === null) setInitialDepositIdr(depositIdr);

  const availableIdr = Math.min(depositIdr, balanceIdr);
  const amountIdr = isOn ? availableIdr : 0;
  useBlockTapsOnChange(availableIdr);

  return {
    isLoading,
    isOn,
    setIsOn,
    depositIdr,
    availableIdr,
    amountIdr,
    remainingBalanceIdr: balanceIdr - amountIdr,
    hasChanged: Boolean(customer) && Math.min(initialDepositIdr, balanceIdr) !== availableIdr,
    tenders: amountIdr > 0 ? [{ method: DEPOSIT_METHOD, tenderedIdr: amountIdr }] : [],
  };
}
