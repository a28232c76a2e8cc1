import { mergePrepaidBalances } from "../../domain/prepaid/balances.js";
import BalanceRows from "./BalanceRows.js";

export default function MergedBalanceRows({ customers: [customer, duplicate] }) {
  const balances = mergePrepaidBalances(customer.prepaid, duplicate.prepaid);
  if (!balances) return null;

  return <BalanceRows packages={balances.packages} depositIdr={balances.depositIdr || null} />;
}
