import { useTranslation } from "react-i18next";
import ListRow from "../../../components/ListRow.js";
import { getBillBalance, isBillOpen } from "../../../domain/community/bill.js";
import { formatReceiptNumber } from "../../../domain/community/duesReceipt.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";
import BillStateBadge from "./BillStateBadge.js";

/** `bill` is a bill, or the summary of an open one from the member's `account`. */
export default function BillRow({ bill, account, ...rowProps }) {
  const { t } = useTranslation();
  const { formatBillTitle, formatDueDate } = useCommunityFormatters();

  function listDetails() {
    if (isBillOpen(bill)) {
      const amountIdr = getBillBalance(bill);
      return [
        bill.paidIdr > 0
          ? t("community.balance.remaining", { amountIdr })
          : formatRupiah(amountIdr),
        t("community.bills.dueOn", { date: formatDueDate(bill.dueDate) }),
      ];
    }
    const numbers = bill.allocations
      .filter(({ receiptNumber }) => receiptNumber !== null)
      .map(({ receiptNumber }) => formatReceiptNumber(receiptNumber));
    return [
      formatRupiah(bill.amountIdr),
      numbers.length > 0 && t("community.bills.receipts", { numbers: numbers.join(", ") }),
    ];
  }

  return (
    <ListRow
      title={formatBillTitle(bill)}
      subtitle={joinDetails(listDetails())}
      trailing={<BillStateBadge bill={bill} account={account} />}
      {...rowProps}
    />
  );
}
