import ListCard from "../../components/ListCard.js";
import MissedClockOutAttentionRow from "../attendance/MissedClockOutAttentionRow.js";
import AuditAttentionRow from "../audit/AuditAttentionRow.js";
import PendingDropAttentionRows from "../cash/drops/PendingDropAttentionRows.js";
import ComplaintAttentionRow from "../complaints/ComplaintAttentionRow.js";
import HeldCashAttentionRow from "../deliveries/driverCash/HeldCashAttentionRow.js";
import FailedDeliveryAttentionRow from "../deliveries/FailedDeliveryAttentionRow.js";
import LowStockAttentionRow from "../equipment/LowStockAttentionRow.js";
import RejectedKeyAttentionRow from "../marketplace/listings/RejectedKeyAttentionRow.js";
import ReceivableAttentionRow from "../receivables/ReceivableAttentionRow.js";
import TransferAttentionRow from "../transfers/TransferAttentionRow.js";

/**
 * One row for each thing that needs attention. The card is never empty: it always has the
 * receivables, or the stock for a role that cannot read money.
 */
export default function AttentionCard({ receivables, lowStockItems, transfers }) {
  return (
    <ListCard>
      <PendingDropAttentionRows />
      <AuditAttentionRow />
      <FailedDeliveryAttentionRow />
      <HeldCashAttentionRow />
      <ComplaintAttentionRow />
      <RejectedKeyAttentionRow />
      {transfers.length > 0 && <TransferAttentionRow transfers={transfers} />}
      {receivables && <ReceivableAttentionRow totals={receivables} />}
      {(lowStockItems.length > 0 || !receivables) && <LowStockAttentionRow items={lowStockItems} />}
      <MissedClockOutAttentionRow />
    </ListCard>
  );
}
