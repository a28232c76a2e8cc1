import { hasDeposit } from "../../../domain/prepaid/orderChanges.js";
import BalanceRows from "../BalanceRows.js";

/** The customer's balances after `order`. */
export default function RemainingRows({ order: { prepaid } }) {
  if (!prepaid) return null;
  const depositIdr = hasDeposit(prepaid) ? prepaid.remainingDepositIdr : null;

  return <BalanceRows packages={prepaid.packages} depositIdr={depositIdr} />;
}
