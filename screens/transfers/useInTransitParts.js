import Row from "../../components/Row.js";
import { canActInBranch } from "../../domain/roles.js";
import { useOrderTransfers } from "../../hooks/transfers/useTransfers.js";
import { useSession } from "../../hooks/useSession.js";
import InTransitNotice from "./InTransitNotice.js";
import RecallTransferButton from "./RecallTransferButton.js";
import ReceiveTransferButton from "./ReceiveTransferButton.js";

/**
 * Returns the `notice` and `footer` of the screen of an `order` in transit, and null for any other
 * order. Staff of neither branch get no footer.
 */
export function useInTransitParts({ id: orderId, transferId }) {
  const { staff } = useSession();
  const { data: transfers } = useOrderTransfers(transferId === null ? null : orderId);
  if (transferId === null) return null;

  const transfer = transfers?.find(({ id }) => id === transferId);
  const canRecall = transfer && canActInBranch(staff, transfer.fromBranchId);
  const canReceive = transfer && canActInBranch(staff, transfer.toBranchId);
  const buttonProps = { fill: true, size: "large", transfer };

  return {
    notice: <InTransitNotice transfer={transfer} />,
    footer: (canRecall || canReceive) && (
      <Row>
        {canRecall && (
          <RecallTransferButton {...buttonProps} variant="outline" icon="arrow-undo-outline" />
        )}
        {canReceive && <ReceiveTransferButton {...buttonProps} icon="checkmark" />}
      </Row>
    ),
  };
}
