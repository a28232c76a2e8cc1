import { STAGE_END_STATUSES } from "../../../domain/orders/workCredits.js";

function findHoldingBranchId(order, transfers, at) {
  const [lastTransfer] = transfers
    .filter(({ orderId, receivedAt }) => orderId === order.id && receivedAt <= at)
    .sort((first, second) => second.receivedAt - first.receivedAt);
  return lastTransfer?.toBranchId ?? order.originBranchId;
}

/** Credits each stage to the staff member who set its last status. */
async function addWorkCredits(order, { listRecords }) {
  const transfers = await listRecords("transfers", { status: "received" });
  const entries = Object.entries(STAGE_END_STATUSES)
    .filter(([, status]) => status in order.timeline)
    .map(([stage, status]) => {
      const stamp = order.timeline[status];
      return [stage, { ...stamp, branchId: findHoldingBranchId(order, transfers, stamp.at) }];
    });
  return { workCredits: Object.fromEntries(entries), ...order };
}

function addPieceRateStages(business) {
  return { pieceRateStages: [], ...business };
}

export const transforms = {
  businesses: [addPieceRateStages],
  "businesses/*/orders": [addWorkCredits],
};
