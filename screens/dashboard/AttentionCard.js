import ListCard from "../../components/ListCard.js";
import MissedClockOutAttentionRow from "../attendance/MissedClockOutAttentionRow.js";
import AuditAttentionRow from "../audit/AuditAttentionRow.js";
import PendingDropAttentionRows from "../cash/drops/PendingDropAttentionRows.js";
import LowStockAttentionRow from "../equipment/LowStockAttentionRow.js";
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
      {transfers.length > 0 && <TransferAttentionRow transfers={transfers} />}
      {receivables && <ReceivableAttentionRow totals={receivables} />}
      {(lowStockItems.length > 0 || !receivables) && <LowStockAttentionRow items={lowStockItems} />}
      <MissedClockOutAttentionRow />
    </ListCard>
  );
}
