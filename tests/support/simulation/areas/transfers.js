import {
  recallTransfer,
  receiveTransfer,
  sendTransfer,
} from "../../../../data/transfers/commands.js";
import { createId } from "../../clients.js";
import { pickOpenOrder, pickRecent } from "../choices.js";

function createTransferInput(context) {
  const order = pickOpenOrder(context);
  const toBranchId = context.random.pickItem(context.branches).id;
  return order && { transferId: createId(), orderId: order.id, toBranchId };
}

/** Picks a transfer in transit whose `branchField` is the device's branch. */
function pickSentTransfer(context, branchField) {
  const transfer = pickRecent(
    context,
    "transfers",
    (record) => record.status === "sent" && record[branchField] === context.branch.id,
  );
  return transfer && { transferId: transfer.id, orderId: transfer.orderId };
}

export const TRANSFERS_AREA = {
  collections: ["transfers"],
  visibleCollections: { transfers: "sentAt" },
  operations: [
    { command: sendTransfer, weight: 2, createInput: createTransferInput },
    {
      command: receiveTransfer,
      weight: 3,
      createInput: (context) => pickSentTransfer(context, "toBranchId"),
    },
    {
      command: recallTransfer,
      weight: 1,
      createInput: (context) => pickSentTransfer(context, "fromBranchId"),
    },
  ],
};
