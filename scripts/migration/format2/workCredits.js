import { DELIVERY_KINDS, getDeliveryId } from "../../../domain/deliveries/delivery.js";
import { createWorkCredit, STAGE_END_STATUSES } from "../../../domain/orders/workCredits.js";

function findHoldingBranchId(order, transfers, at) {
  const [lastTransfer] = transfers
    .filter(({ orderId, receivedAt }) => orderId === order.id && receivedAt <= at)
    .sort((first, second) => second.receivedAt - first.receivedAt);
  return lastTransfer?.toBranchId ?? order.originBranchId;
}

async function listDeliveryCredits(order, readRecord) {
  const kinds = order.delivery ? DELIVERY_KINDS : [];
  const deliveries = await Promise.all(
    kinds.map((kind) => readRecord(`deliveries/${getDeliveryId(order.id, kind)}`)),
  );
  return deliveries
    .filter((delivery) => delivery?.status === "done")
    .map(({ kind, driverId: id, driverName: name, statusChangedAt }) => [
      kind,
      createWorkCredit({ id, name }, order.originBranchId, statusChangedAt),
    ]);
}

/** Credits each stage to whoever set its last status, and each finished delivery to its driver. */
async function addWorkCredits(order, { listRecords, readRecord }) {
  const transfers = await listRecords("transfers", { status: "received" });
  const entries = Object.entries(STAGE_END_STATUSES)
    .filter(([, status]) => status in order.timeline)
    .map(([stage, status]) => {
      const stamp = order.timeline[status];
      return [stage, { ...stamp, branchId: findHoldingBranchId(order, transfers, stamp.at) }];
    });
  const deliveryEntries = await listDeliveryCredits(order, readRecord);
  return { workCredits: Object.fromEntries([...entries, ...deliveryEntries]), ...order };
}

function addPieceRateStages(business) {
  return { pieceRateStages: [], ...business };
}

export const transforms = {
  businesses: [addPieceRateStages],
  "businesses/*/orders": [addWorkCredits],
};
